export type CompaniesError =
  | 'alreadyAdded'
  | 'dateBeforeLast'
  | 'fiscalCodeByAccountant'
  | 'fiscalCodeInUse'
  | 'invalidSeriesName'
  | 'lastSeries'
  | 'notWhole'
  | 'repeatedIban'
  | 'seriesExists'
  | 'seriesInUse'
  | 'unknownSeries';
