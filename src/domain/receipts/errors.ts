export type ReceiptsError = never;
