import type { DocumentsError } from '../../domain/documents/errors';
import type { documents as romanian } from '../ro/documents';
import type { Translation } from '../Translation';

export const documents: Translation<typeof romanian> = {};

export const documentsErrors: Record<DocumentsError, string> = {
  damaged: 'The file is damaged and cannot be read. Save or photograph it again.',
  heic: 'The photo is in HEIC format. Save it as JPG and upload it again.',
  passwordProtected: 'The PDF is protected by a password. Upload a copy without one.',
  tooManyPages: 'The PDF has over {{max}} pages. Split it into smaller files.',
  tooManyPixels: 'The picture has over {{max}} megapixels. Upload a smaller one.',
  tooManyScannedPages: 'The PDF has over {{max}} scanned pages. Split it into smaller files.',
  unsupportedType: 'Only PDF, JPG and PNG files can be uploaded.',
};
