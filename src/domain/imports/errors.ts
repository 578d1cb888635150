export type ImportsError =
  | 'brokenXml'
  | 'brokenZip'
  | 'emptyFile'
  | 'fileTooLarge'
  | 'notUtf8'
  | 'unpacksTooLarge'
  | 'xmlDoctype';
