export type TemplatesError = 'notAPdf' | 'numberTaken';
