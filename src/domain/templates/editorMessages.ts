// What the app and the editor's page in editor/ say to each other, as JSON.

export const FORMATS = [
  'bold',
  'italic',
  'underline',
  'title',
  'subtitle',
  'bullets',
  'numbers',
  'left',
  'center',
  'right',
  'justify',
] as const;
export type Format = (typeof FORMATS)[number];

export type Tool = Format | 'undo' | 'redo';

export type EditorCommand =
  { type: 'apply'; tool: Tool } | { type: 'insert'; key: string; label: string };

export type EditorReport =
  { type: 'text'; bodyHtml: string } | { type: 'selection'; formats: Format[] };
