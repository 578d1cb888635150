export type ExportsError = 'emptyMonth' | 'monthTooLarge';
