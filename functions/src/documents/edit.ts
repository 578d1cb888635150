import type { CompanyDocument } from '../../../src/domain/documents/document';
import type { CompanyContext, Handler } from '../core/context';
import { type Change, once } from '../core/once';
import { requestReading } from './readings';
import { findDocument, saveDocument } from './records';
import { indexWords } from './search/entries';
import { readText } from './texts';

type Edits = Partial<CompanyDocument>;

function edit(
  input: { requestId: string; documentId: string },
  context: CompanyContext,
  editsOf: (document: CompanyDocument, change: Change) => Edits | Promise<Edits>,
): Promise<void> {
  return once(input, context, async change => {
    const before = await findDocument(change, input.documentId);
    const document = { ...before, ...(await editsOf(before, change)), updatedAt: change.now };
    saveDocument(change.tx, change.company.id, document);
    return { subject: { type: 'document', id: document.id }, label: document.name };
  });
}

export const confirm: Handler<'documents', 'confirm'> = (input, context) =>
  edit(input, context, () => ({ category: input.category, type: input.type, confirmed: true }));

export const archive: Handler<'documents', 'archive'> = (input, context) =>
  edit(input, context, () => ({ archived: true }));

export const restore: Handler<'documents', 'restore'> = (input, context) =>
  edit(input, context, () => ({ archived: false }));

export const rename: Handler<'documents', 'rename'> = (input, context) =>
  edit(input, context, async (document, { tx, company }) => {
    const { name } = input;
    indexWords(tx, company.id, { ...document, name }, await readText(company.id, document));
    return { name };
  });

export const reread: Handler<'documents', 'reread'> = (input, context) =>
  edit(input, context, (document, change) => {
    if (document.status === 'ready') {
      return {};
    }
    requestReading(change, document.id);
    return { status: 'processing', problem: null };
  });
