import type { SettingsError } from '../../domain/settings/errors';
import type { settings as romanian } from '../ro/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof romanian> = {};

export const settingsErrors: Record<SettingsError, string> = {};
