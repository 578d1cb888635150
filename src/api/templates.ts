import { doc, type DocumentReference, serverTimestamp, type Transaction } from 'firebase/firestore';
import type { ArchiveFilter, GeneratedDocument } from '../domain/templates/archive';
import type { Template, TemplateContent } from '../domain/templates/template';
import { searchKeysOf } from '../domain/text/searchKeys';
import { companyPath } from './companies';
import type { Firebase } from './firebase';
import { type Condition, type ListSource, matching, type RecordSource } from './sources';
import { transact } from './transact';

/** Not saved, since the saved lists hold whole templates. */
export function templateSource(id: string): RecordSource<Template> {
  return { path: `templates/${id}`, saved: false };
}

/** The latest first; the hits of a search come in no order. */
function templatesSource(condition: Condition, search: string): ListSource<Template> {
  const words = matching(search);
  return {
    path: 'templates',
    where: [condition, ...words],
    orderBy: words.length > 0 ? [] : [['updatedAt', 'desc']],
    // Each comes with its whole text.
    pageSize: 15,
    saved: words.length === 0,
  };
}

export function communityTemplatesSource(search: string): ListSource<Template> {
  return templatesSource(['shared', '==', true], search);
}

export function ownTemplatesSource(userId: string, search: string): ListSource<Template> {
  return templatesSource(['ownerId', '==', userId], search);
}

export function archiveSource(
  companyId: string,
  { docType, employee, from, to }: ArchiveFilter,
): ListSource<GeneratedDocument> {
  const conditions: Condition[] = [
    ['docType', '==', docType],
    ['employeeId', '==', employee?.id],
    ['date', '>=', from],
    ['date', '<=', to],
  ];
  return {
    path: companyPath(companyId, 'generatedDocuments'),
    where: conditions.filter(([, , value]) => value),
    orderBy: [
      ['date', 'desc'],
      ['number', 'desc'],
    ],
    saved: !from && !to,
  };
}

/** In a transaction, which fails without a connection where a plain write would wait. */
function write<Result>(
  { db }: Firebase,
  id: string,
  change: (tx: Transaction, template: DocumentReference) => Promise<Result>,
): Promise<Result> {
  const template = doc(db, templateSource(id).path);
  return transact(db, tx => change(tx, template), { maxAttempts: 1 });
}

export function saveTemplate(
  firebase: Firebase,
  { id, ownerId }: { id: string; ownerId: string },
  { title, docType, bodyHtml }: TemplateContent,
): Promise<Template> {
  return write(firebase, id, async (tx, template) => {
    const shared: boolean = (await tx.get(template)).get('shared') ?? false;
    const fields = { ownerId, title, docType, bodyHtml, shared, checked: false };
    tx.set(template, { ...fields, searchKeys: searchKeysOf(title), updatedAt: serverTimestamp() });
    return { id, ...fields };
  });
}

export async function setShared(firebase: Firebase, id: string, shared: boolean): Promise<void> {
  await write(firebase, id, async (tx, template) => tx.update(template, { shared }));
}

export async function deleteTemplate(firebase: Firebase, id: string): Promise<void> {
  await write(firebase, id, async (tx, template) => tx.delete(template));
}
