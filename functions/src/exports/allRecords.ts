import {
  type CollectionReference,
  type DocumentSnapshot,
  FieldPath,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Bookmark } from '../../../src/domain/exports/calls';
import { companyCollection } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { looseCopies } from '../documents/media/files';
import { readFile } from '../documents/media/readFile';
import { documentsOf } from '../documents/records';
import { nameInArchive } from './archive';

/** The records that the rules let a company's people read. Any other kind stays on the server. */
export const EXPORTED_RECORDS = [
  'attendance',
  'attendanceMonths',
  'audit',
  'bankPages',
  'bankStatements',
  'bookEvents',
  'customers',
  'documents',
  'drafts',
  'employees',
  'generatedDocuments',
  'invoices',
  'issuedDrafts',
  'items',
  'ledger',
  'payrollRuns',
  'payslips',
  'personnelFiles',
  'posts',
  'purchases',
  'receipts',
  'reports',
  'series',
  'statementLines',
];

/** Fields that serve only searches, lists and retries. */
const INNER_FIELDS = ['searchKeys', 'reaches', 'paperKeys', 'thumbnail', 'inputHash', 'reply'];

/** One record as a line of JSON, or one stored file. Pieces of the same path follow each other. */
export interface Piece extends Omit<Bookmark, 'part'> {
  path: string;
  bytes: Buffer;
}

type Contents = Pick<Piece, 'path' | 'bytes'>;

export function jsonLine(record: object): Buffer {
  const json = JSON.stringify(record, (field, value) => {
    if (INNER_FIELDS.includes(field)) {
      return undefined;
    }
    return value instanceof Timestamp ? value.toMillis() : value;
  });
  return Buffer.from(`${json}\n`);
}

function withId(snapshot: DocumentSnapshot): object {
  return { id: snapshot.id, ...snapshot.data() };
}

async function recordContents(snapshot: DocumentSnapshot): Promise<Contents> {
  const hasComments = snapshot.get('commentCount') > 0;
  const comments = hasComments ? await snapshot.ref.collection('comments').get() : undefined;
  return {
    path: `date/${snapshot.ref.parent.id}.jsonl`,
    bytes: jsonLine({
      ...withId(snapshot),
      ...(comments && { comments: comments.docs.map(withId) }),
    }),
  };
}

/** Null for a file that no record holds, such as an earlier export. */
async function fileContents(companyId: string, file: DocumentSnapshot): Promise<Contents | null> {
  const [loose, document] = await Promise.all([
    looseCopies.doc(file.get('copyId')).get(),
    documentsOf(companyId).doc(file.id).get(),
  ]);
  if (loose.exists) {
    return null;
  }
  const { bytes, mime } = await readFile(companyId, file.id);
  const name = document.data()?.name ?? 'document';
  return { path: `fisiere/${nameInArchive({ fileId: file.id, name, mime })}`, bytes };
}

function collectionsFrom(companyId: string, first: string): CollectionReference[] {
  return [...EXPORTED_RECORDS, 'files']
    .filter(name => name >= first)
    .sort()
    .map(name => companyCollection(companyId, name));
}

/** All that a company has stored past a bookmark, always in the same order. */
export async function* piecesAfter(
  companyId: string,
  after: Bookmark | null,
): AsyncGenerator<Piece> {
  for (const collection of collectionsFrom(companyId, after?.collection ?? '')) {
    const all = collection.orderBy(FieldPath.documentId());
    const rest = collection.id === after?.collection ? all.startAfter(after.id) : all;
    for await (const page of pagesOf(rest)) {
      for (const snapshot of page.docs) {
        const contents = await (collection.id === 'files'
          ? fileContents(companyId, snapshot)
          : recordContents(snapshot));
        if (contents) {
          yield { collection: collection.id, id: snapshot.id, ...contents };
        }
      }
    }
  }
}
