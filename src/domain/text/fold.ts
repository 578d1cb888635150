/** Drops case and diacritics, so that `Braşov`, `Brașov` and `BRASOV` compare equal. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The folded runs of letters and digits. */
export function wordsOf(text: string): string[] {
  return fold(text).match(/[a-z0-9]+/g) ?? [];
}

/** Alphabetical, without `localeCompare`, which is slow under Hermes on Android. */
export function sortedByName<Named extends { name: string }>(records: readonly Named[]): Named[] {
  return records
    .map(record => ({ record, key: fold(record.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ record }) => record);
}
