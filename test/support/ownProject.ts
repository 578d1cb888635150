import { PROJECT_ID } from '../../dev/ports';
import { db } from '../../functions/src/core/firestore';
import { newId } from '../../src/domain/identifiers/ids';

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
  const root = `projects/${projectId}/databases/(default)/documents`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({
        structuredQuery: {
          from: [{ allDescendants: true }],
          select: { fields: [{ fieldPath: '__name__' }] },
        },
      }),
    },
  );
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  return Object.fromEntries(
    documents.map(({ name, updateTime }) => [name.slice(root.length + 1), updateTime]),
  );
}

/** Every record of the project, by its path. */
export async function recordsIn(projectId) {
  const paths = Object.keys(await writeTimesIn(projectId));
  const documents = await db.getAll(...paths.map(path => db.doc(path)));
  return Object.fromEntries(documents.map(document => [document.ref.path, document.data()]));
}
