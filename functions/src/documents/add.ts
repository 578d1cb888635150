import type { Handler } from '../core/context';
import { once } from '../core/once';
import { announce } from '../feed/announce';
import { findFile, keepFile } from './media/files';
import { requestReading } from './readings';
import { findTwin, saveDocument, unreadDocument } from './records';
import { indexWords } from './search/entries';

/** Makes a document of an uploaded file, unless the company already has those bytes. */
export const add: Handler<'documents', 'add'> = (input, context) =>
  once(input, context, async change => {
    const { tx, company } = change;
    const file = await findFile(change, input.fileId);
    const twin = await findTwin(change, file);
    const document = twin
      ? { ...twin, uploadIds: [...new Set([...twin.uploadIds, file.fileId])] }
      : { ...unreadDocument(change, file, input.name), category: input.category };
    const about = { subject: { type: 'document', id: document.id }, label: document.name } as const;

    saveDocument(tx, company.id, document);
    if (!twin) {
      keepFile(change, file);
      indexWords(tx, company.id, document, '');
      requestReading(change, document.id);
      announce(change, { name: 'documentUploaded', ...about, amount: null });
    }
    return { ...about, reply: { documentId: document.id, name: document.name } };
  });
