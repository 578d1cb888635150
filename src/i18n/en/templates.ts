import type { TemplatesError } from '../../domain/templates/errors';
import type { templates as romanian } from '../ro/templates';
import type { Translation } from '../Translation';

export const templates: Translation<typeof romanian> = {
  audit: { archive: 'Issued document no.' },
};

export const templatesErrors: Record<TemplatesError, string> = {
  notAPdf: 'The archive keeps only PDF files.',
  numberTaken: 'Another document has taken this number. Try again.',
};
