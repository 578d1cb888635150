export const LANGUAGES = ['ro', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Whoever does not read Romanian is likelier to read English. */
export function nearestLanguage(code: string): Language {
  return code === 'ro' ? 'ro' : 'en';
}
