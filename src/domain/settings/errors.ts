export type SettingsError = never;
