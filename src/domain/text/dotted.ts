/** `GOR 0148 · 21 dec`, leaving out the parts that are missing. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
