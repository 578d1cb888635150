export type TemplatesError =
  | 'bodyTooLong'
  | 'braces'
  | 'emptyBody'
  | 'notAPdf'
  | 'notWhole'
  | 'numberTaken'
  | 'tooManyPlaceholders';
