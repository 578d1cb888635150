import type { DocumentsError } from '../../domain/documents/errors';

export const documents = {};

export const documentsErrors: Record<DocumentsError, string> = {};
