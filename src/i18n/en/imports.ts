import type { ImportsError } from '../../domain/imports/errors';
import type { imports as romanian } from '../ro/imports';
import type { Translation } from '../Translation';

export const imports: Translation<typeof romanian> = {};

export const importsErrors: Record<ImportsError, string> = {
  brokenXml: 'The XML file is incomplete or damaged. Download it again.',
  brokenZip: 'The file is incomplete, damaged or protected by a password. Download it again.',
  emptyFile: 'The file is empty.',
  fileTooLarge: 'The file is larger than {{max}} MB.',
  notUtf8: 'The file is not UTF-8 text. Save it again with the UTF-8 encoding.',
  unpacksTooLarge: 'Unpacked, the file is over {{max}} MB or {{files}} files.',
  xmlDoctype: 'The file has a DOCTYPE declaration, which is not accepted.',
};
