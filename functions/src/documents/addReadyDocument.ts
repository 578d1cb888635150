import type { CompanyDocument } from '../../../src/domain/documents/document';
import { newId } from '../../../src/domain/identifiers/ids';
import type { CompanyContext } from '../core/context';
import { db } from '../core/firestore';
import { keepFile } from './media/files';
import { storeFile } from './media/storeFile';
import { findTwin, unreadDocument } from './records';
import { type Contents, saveContents } from './saveContents';
import { storeText } from './texts';

interface ReadyFile extends Contents {
  name: string;
  bytes: Buffer;
  mime: string;
}

/**
 * Adds a file of any type whose contents the server already knows, for the user to confirm.
 * It bears repeats: bytes that the company already has give the document that holds them.
 */
export async function addReadyDocument(
  { company, userId, now }: Pick<CompanyContext, 'company' | 'userId' | 'now'>,
  { name, bytes, mime, ...contents }: ReadyFile,
): Promise<CompanyDocument> {
  const destination = { companyId: company.id, fileId: newId(), userId, now };
  const file = await storeFile(destination, bytes, mime);
  return db.runTransaction(async tx => {
    const change = { tx, company, userId, now };
    const twin = await findTwin(change, file);
    if (twin) {
      return twin;
    }
    const unread = unreadDocument(change, file, name);
    const parts = await storeText(company.id, unread, contents.text);
    keepFile(change, file);
    return saveContents(tx, company.id, { ...unread, ...parts }, contents);
  });
}
