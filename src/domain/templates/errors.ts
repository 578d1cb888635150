export type TemplatesError = never;
