import { readReceived } from '../../../functions/src/efactura/readReceived';
import { purchaseOf } from '../../../src/domain/efactura/received';
import { agencyZip, SUPPLIER_CODE, supplierXml, zipOf } from '../../support/efactura';

const read = contents => readReceived(Buffer.from(contents));
const XML = supplierXml();

test('an invoice gives its supplier, its lines and its total before any advance', () => {
  const { summary, lines, payable } = read(XML);
  expect(purchaseOf(summary)).toEqual({
    supplierName: 'Cherestea Bârsa SRL',
    fiscalCode: SUPPLIER_CODE,
    number: 'CHB 77',
    date: '2026-03-05',
    dueDate: '2026-04-04',
    vat: 32_00,
    gross: 232_00,
    rates: [
      { rate: 21, gross: 121_00, vat: 21_00 },
      { rate: 11, gross: 111_00, vat: 11_00 },
    ],
  });
  expect(summary.supplier.address).toBe('Str. Gării nr. 3, Sector 2, București');
  expect(lines).toMatchObject([{ name: 'Dulapi de frasin', qty: '2', net: 200_00 }]);
  expect(payable).toBe(132_00);
});

test.each([
  ['in the agency’s ZIP', agencyZip(XML)],
  ['zipped on a Mac', zipOf({ 'a/F.XML': XML, '__MACOSX/a/._F.XML': '\0', 'a/F.pdf': '%PDF-' })],
  ['saved on Windows', `\ufeff${XML.replaceAll('\n', '\r\n')}`],
  ['with a time zone on its date', XML.replace('2026-03-05', '2026-03-05+02:00')],
  ['with its total spelled +0232.', XML.replace('232.00', ' +0232. ')],
  ['with a spaced fiscal code', supplierXml({ supplierId: `ro ${SUPPLIER_CODE}` })],
])('the invoice reads the same %s', (_, contents) => {
  expect(read(contents)).toEqual(read(XML));
});

test.each([
  ['root', { root: 'CreditNote' }],
  ['type', { more: '<b:InvoiceTypeCode>381</b:InvoiceTypeCode>' }],
])('a credit note by its %s is negative throughout', (_, details) => {
  const { summary, lines } = read(supplierXml(details));
  expect(summary).toMatchObject({ net: -200_00, vat: -32_00, gross: -232_00 });
  expect(summary.rates[0]).toEqual({ percent: 21, net: -100_00, vat: -21_00 });
  expect(lines[0].net).toBe(-200_00);
});

test('a discount on the whole invoice is a negative line', () => {
  const more = `<a:AllowanceCharge>
    <b:ChargeIndicator>false</b:ChargeIndicator><b:Amount>5</b:Amount></a:AllowanceCharge>`;
  expect(read(supplierXml({ more })).lines[1]).toMatchObject({ qty: null, net: -5_00 });
});

test.each([
  ['converted with the rest', '', 160_00],
  [
    'as stated in lei',
    '<a:TaxTotal><b:TaxAmount currencyID="RON">159.10</b:TaxAmount></a:TaxTotal>',
    159_10,
  ],
])('the VAT of an invoice in euros is %s', (_, more, vat) => {
  const { summary } = read(supplierXml({ currency: 'EUR', more }));
  expect(summary.vat).toBe(32_00);
  expect(purchaseOf(summary, '5')).toMatchObject({ vat, gross: 1000_00 + vat });
});

test('a foreign VAT id is not taken for a Romanian fiscal code', () => {
  const { summary } = read(supplierXml({ supplierId: `HU${SUPPLIER_CODE}` }));
  expect(purchaseOf(summary).fiscalCode).toBeNull();
});

test.each([
  [
    'a rejection',
    agencyZip('<header><Error errorMessage="CIF greșit"/></header>'),
    /rejection.*CIF greșit/,
  ],
  ['a PDF', '%PDF-1.4', 'notAnInvoice'],
  ['a signature alone', '<Signature/>', 'notAnInvoice'],
  ['another program’s XML', '<Invoice><ID>1</ID></Invoice>', 'notAnInvoice'],
  ['a ZIP of two invoices', zipOf({ '1.xml': XML, '2.xml': XML }), 'severalInvoices'],
  ['a total with a comma', XML.replace('232.00', '232,00'), /unreadableField.*TaxInclusiveAmount/],
  [
    'a day that does not exist',
    XML.replace('2026-03-05', '2026-02-30'),
    /unreadableField.*IssueDate/,
  ],
  ['a file with entities', XML.replace('?>', '?><!DOCTYPE a [<!ENTITY b "c">]>'), 'xmlDoctype'],
  ['half a file', XML.slice(0, 900), 'brokenXml'],
])('%s is refused by name', (_, contents, reason) => {
  expect(() => read(contents)).toThrow(reason);
});
