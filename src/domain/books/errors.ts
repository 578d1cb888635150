export type BooksError =
  | 'alreadyBooked'
  | 'alreadyReversed'
  | 'cardOverTotal'
  | 'documentBooked'
  | 'dueBeforeDate'
  | 'futureMonth'
  | 'lockNotPast'
  | 'overpaid'
  | 'ratesOffTotal'
  | 'tooManyPayments'
  | 'vatNotCharged'
  | 'vatOutsideTotal'
  | 'zeroTotal';
