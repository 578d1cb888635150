export type StatementsError =
  | 'alreadyDone'
  | 'badEntry'
  | 'cutShort'
  | 'doesNotFit'
  | 'entryTaken'
  | 'foreignCurrency'
  | 'hasDoneRows'
  | 'noAmount'
  | 'noRows'
  | 'notAStatement'
  | 'proposalsChanged'
  | 'tooManyRows'
  | 'unknownCurrency';
