export function missingSettings(settings: Record<string, string>): string[] {
  return Object.keys(settings).filter(name => settings[name].trim() === '');
}
