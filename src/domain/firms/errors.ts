export type FirmsError = never;
