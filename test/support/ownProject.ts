import { PROJECT_ID } from '../../dev/ports';
import { db } from '../../functions/src/core/firestore';
import { newId } from '../../src/domain/identifiers/ids';
import { scan } from './scan';

/**
 * Gives the test file an empty Firestore project, which shares no locks, triggers or sweeps with
 * the files that run beside it. Accounts stay in the shared one. Call it before the first read.
 */
export function moveToOwnProject() {
  const projectId = `${PROJECT_ID}-${newId().toLowerCase()}`;
  db.settings({ projectId });
  return projectId;
}

/** When each record of the project was last written, by its path. */
export async function writeTimesIn(projectId) {
  const documents = await scan(projectId, { select: { fields: [{ fieldPath: '__name__' }] } });
  return Object.fromEntries(documents.map(({ path, updateTime }) => [path, updateTime]));
}

/** Every record of the project, by its path. */
export async function recordsIn(projectId) {
  const paths = Object.keys(await writeTimesIn(projectId));
  const documents = await db.getAll(...paths.map(path => db.doc(path)));
  return Object.fromEntries(documents.map(document => [document.ref.path, document.data()]));
}
