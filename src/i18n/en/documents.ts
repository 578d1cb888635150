import type { DocumentsError } from '../../domain/documents/errors';
import type { documents as romanian } from '../ro/documents';
import type { Translation } from '../Translation';

export const documents: Translation<typeof romanian> = {};

export const documentsErrors: Record<DocumentsError, string> = {};
