import { missingIndexes } from './indexes';

export default async function checkIndexesAndStop() {
  const missing = await missingIndexes().finally(() => globalThis.emulators?.stop());
  if (missing.length > 0) {
    throw new Error(`firestore.indexes.json lacks what these queries need:\n${missing.join('\n')}`);
  }
}
