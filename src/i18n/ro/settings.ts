import type { SettingsError } from '../../domain/settings/errors';

export const settings = {};

export const settingsErrors: Record<SettingsError, string> = {};
