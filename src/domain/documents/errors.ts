export type DocumentsError =
  | 'damaged'
  | 'heic'
  | 'passwordProtected'
  | 'tooManyPages'
  | 'tooManyPixels'
  | 'tooManyScannedPages'
  | 'unsupportedType';
