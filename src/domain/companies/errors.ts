export type CompaniesError = 'alreadyAdded' | 'dateBeforeLast' | 'unknownSeries';
