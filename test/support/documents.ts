import { companyOf } from '../../dev/changes';
import { textPdf } from '../../dev/demo/textPdf';
import { addReadyDocument } from '../../functions/src/documents/addReadyDocument';
import { storeFile } from '../../functions/src/documents/media/storeFile';
import { documentsOf } from '../../functions/src/documents/records';
import { USUAL_FILTERS } from '../../src/domain/documents/search';
import { newId } from '../../src/domain/identifiers/ids';

export const LEASE_PDF = textPdf([
  'Contract de închiriere',
  'Locatorul dă în folosință locatarului spațiul din Brașov.',
  'Chiria lunară este de 3.200 lei.',
]);

/** A document that needs no reading. */
export async function aDocument(user, { name = 'Hârtie', text = '', ...suggestion } = {}) {
  const company = await companyOf(user);
  return addReadyDocument(
    { company, userId: user.userId, now: user.now() },
    {
      name,
      text,
      bytes: textPdf([newId()]),
      mime: 'application/pdf',
      suggestion: {
        category: 'company',
        type: 'contract',
        sure: true,
        purchase: null,
        ...suggestion,
      },
    },
  );
}

/** Adds a PDF as a phone would, which starts its reading in the emulator. */
export async function uploadPdf(user, bytes, details = {}) {
  const { companyId, userId } = user;
  const fileId = newId();
  await storeFile({ companyId, fileId, userId, now: user.now() }, bytes, 'application/pdf');
  const added = await user.call('documents', 'add', {
    fileId,
    name: 'Scan',
    category: null,
    ...details,
  });
  return { fileId, ...added };
}

export function onceRead({ companyId }, documentId) {
  return new Promise(resolve => {
    const stop = documentsOf(companyId)
      .doc(documentId)
      .onSnapshot(snapshot => {
        if (snapshot.get('status') !== 'processing') {
          stop();
          resolve(snapshot.data());
        }
      });
  });
}

export function searchPage(user, text, filters = {}, after = null) {
  return user.call('documents', 'search', {
    text,
    filters: { ...USUAL_FILTERS, ...filters },
    after,
  });
}

export async function namesFound(user, text, filters = {}) {
  return (await searchPage(user, text, filters)).documents.map(({ name }) => name);
}
