export type FirmsError =
  | 'alreadyClient'
  | 'alreadyInside'
  | 'lastAdmin'
  | 'malformedCode'
  | 'ownerStays'
  | 'tooManyTries'
  | 'unknownCode';
