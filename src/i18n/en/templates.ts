import type { TemplatesError } from '../../domain/templates/errors';
import type { templates as romanian } from '../ro/templates';
import type { Translation } from '../Translation';

export const templates: Translation<typeof romanian> = {};

export const templatesErrors: Record<TemplatesError, string> = {};
