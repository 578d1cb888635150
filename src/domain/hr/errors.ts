export type HrError = never;
