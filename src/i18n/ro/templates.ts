import type { TemplatesError } from '../../domain/templates/errors';

export const templates = {};

export const templatesErrors: Record<TemplatesError, string> = {};
