/** Drops the half of an emoji that a cut left behind. It has no UTF-8, so Firestore refuses it. */
export function wholeCharacters(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}
