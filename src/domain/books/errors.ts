export type BooksError =
  | 'alreadyBooked'
  | 'alreadyReversed'
  | 'cardOverTotal'
  | 'documentBooked'
  | 'dueBeforeDate'
  | 'futureMonth'
  | 'lockNotPast'
  | 'overpaid'
  | 'tooManyPayments'
  | 'vatNotCharged'
  | 'vatOutsideTotal'
  | 'zeroTotal';
