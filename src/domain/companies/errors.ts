export type CompaniesError =
  | 'alreadyAdded'
  | 'dateBeforeLast'
  | 'fiscalCodeInUse'
  | 'invalidSeriesName'
  | 'lastSeries'
  | 'notWhole'
  | 'repeatedIban'
  | 'seriesExists'
  | 'seriesInUse'
  | 'unknownSeries';
