import { Timestamp } from 'firebase-admin/firestore';
import { db } from '../functions/src/core/firestore';
import { storeFile } from '../functions/src/documents/media/storeFile';
import { newId } from '../src/domain/identifiers/ids';
import type { Template, TemplateContent } from '../src/domain/templates/template';
import { searchKeysOf } from '../src/domain/text/searchKeys';
import type { Actor } from './actors';

/** Stores a template as its owner's phone would. */
export async function addTemplate(
  owner: Actor,
  content: TemplateContent & { shared: boolean },
): Promise<Template> {
  const fields = { ...content, ownerId: owner.userId, checked: false };
  const { id } = await db.collection('templates').add({
    ...fields,
    searchKeys: searchKeysOf(content.title),
    updatedAt: Timestamp.fromMillis(owner.now()),
  });
  return { id, ...fields };
}

/** Uploads a printed paper as a phone would, and gives its file's id. */
export async function uploadPaper(
  user: Actor,
  bytes: Buffer,
  mime = 'application/pdf',
): Promise<string> {
  const { companyId, userId } = user;
  const file = await storeFile(
    { companyId, userId, fileId: newId(), now: user.now() },
    bytes,
    mime,
  );
  return file.fileId;
}
