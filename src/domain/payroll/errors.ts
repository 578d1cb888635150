export type PayrollError = never;
