export function normaliseIban(typed: string): string {
  return typed.replace(/[\s-]/g, '').toUpperCase();
}

/** In groups of four. */
export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}
