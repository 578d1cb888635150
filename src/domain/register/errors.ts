export type RegisterError = never;
