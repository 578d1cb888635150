export type EfacturaError = never;
