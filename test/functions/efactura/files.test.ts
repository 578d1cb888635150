import { inventedFiscalCode } from '../../../dev/demo/invented';
import { readFile } from '../../../functions/src/documents/media/readFile';
import { aPurchase, storedPurchase } from '../../support/books';
import { namesFound } from '../../support/documents';
import { agencyZip, receive, supplierXml } from '../../support/efactura';
import { anInvoice, aProforma, reread } from '../../support/invoices';
import { anOwner } from '../../support/people';

test('a submitted invoice cannot be cancelled until the mark is taken back', async () => {
  const owner = await anOwner();
  const { id: invoiceId } = await anInvoice(owner);
  const cancel = () => owner.call('invoices', 'cancel', { invoiceId });
  await owner.call('efactura', 'markSubmitted', { invoiceIds: [invoiceId] });
  await expect(cancel()).rejects.toThrow('invoices.alreadySent');

  await owner.call('efactura', 'unmarkSubmitted', { invoiceId });
  await cancel();
  await expect(owner.call('efactura', 'xml', { invoiceId })).rejects.toThrow('notForEfactura');
});

test('none is marked when one of several is a proforma', async () => {
  const owner = await anOwner();
  const invoice = await anInvoice(owner);
  const invoiceIds = [invoice.id, (await aProforma(owner)).id];
  await expect(owner.call('efactura', 'markSubmitted', { invoiceIds })).rejects.toThrow(
    'notForEfactura',
  );
  expect((await reread(owner, invoice)).submittedAt).toBeNull();
});

test('the agency’s ZIP is kept byte for byte, and found by its lines', async () => {
  const owner = await anOwner();
  const zip = agencyZip(supplierXml());
  const { documentId } = await receive(owner, zip);
  expect((await readFile(owner.companyId, documentId)).bytes).toEqual(zip);
  expect(await namesFound(owner, 'frasin')).toEqual(['Cherestea Bârsa SRL · CHB 77']);
});

test('an invoice is a duplicate in any wrapping', async () => {
  const owner = await anOwner();
  const { documentId } = await receive(owner);

  expect(await receive(owner, agencyZip(supplierXml()))).toMatchObject({
    outcome: 'duplicate',
    documentId,
  });
});

test('another supplier’s invoice with the same number is no duplicate', async () => {
  const owner = await anOwner();
  await receive(owner);
  const namesake = supplierXml({ supplierId: inventedFiscalCode(301) });
  expect(await receive(owner, namesake)).toMatchObject({ outcome: 'added' });
});

test('an invoice that was booked by hand is joined to its purchase', async () => {
  const owner = await anOwner();
  const purchase = await aPurchase(owner, { number: 'chb-0077', date: '2026-03-05' });
  const { outcome, documentId } = await receive(owner);
  expect(outcome).toBe('booked');
  expect(await storedPurchase(owner, purchase)).toEqual({ ...purchase, documentId });
});

test.each([
  ['otherBuyer', { buyerId: inventedFiscalCode(101) }],
  ['ownInvoice', { buyerId: inventedFiscalCode(101), supplierId: inventedFiscalCode(100) }],
])('an invoice to someone else is refused as %s, and not kept', async (reason, parties) => {
  const owner = await anOwner();
  await expect(receive(owner, supplierXml(parties))).rejects.toThrow(reason);
  expect(await namesFound(owner, 'frasin')).toEqual([]);
});

test('another company’s file cannot be read', async () => {
  const [owner, stranger] = await Promise.all([anOwner(), anOwner()]);
  const { documentId: fileId } = await receive(owner);
  await expect(stranger.call('efactura', 'read', { fileId })).rejects.toThrow('notFound');
});
