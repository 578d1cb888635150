export type CompaniesError =
  | 'alreadyAdded'
  | 'dateBeforeLast'
  | 'fiscalCodeByAccountant'
  | 'fiscalCodeInUse'
  | 'invalidSeriesName'
  | 'lastSeries'
  | 'notWhole'
  | 'numberTaken'
  | 'repeatedIban'
  | 'seriesExists'
  | 'seriesInUse'
  | 'unknownSeries';
