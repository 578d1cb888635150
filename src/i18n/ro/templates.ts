import type { TemplatesError } from '../../domain/templates/errors';

export const templates = { audit: { archive: 'A emis documentul nr.' } };

export const templatesErrors: Record<TemplatesError, string> = {
  notAPdf: 'În arhivă se păstrează doar fișiere PDF.',
  numberTaken: 'Alt document a primit între timp acest număr. Încearcă din nou.',
};
