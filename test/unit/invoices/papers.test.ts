import { numbered } from '../../../src/domain/invoices/compose';
import { invoicePaper } from '../../../src/domain/invoices/invoicePaper';
import { composeStorno } from '../../../src/domain/invoices/storno';
import { cashReceiptPaper } from '../../../src/domain/receipts/cashReceiptPaper';
import { aLine, anInvoiceRecord } from '../../support/invoiceRecords';

function textOf({ html }) {
  return html
    .replace(/<style>.*<\/style>|<[^>]+>/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

const exempt = {
  lines: [aLine({ vatRate: 0, zeroVatReason: 'exempt' })],
  exemptionGround: 'art. 292',
};

test.each([
  ['GOR 0148', {}],
  ['Data emiterii: 12.01.2027', {}],
  ['Data livrării: 05.01.2027', { supplyDate: '2027-01-05' }],
  ['Cod fiscal: RO18547290', { seller: { fiscalCode: '18547290' } }],
  ['Nr. reg. com.: J08/100/2020', {}],
  ['Capital social: 200,00 lei', {}],
  ['IBAN: RO49 AAAA 1B31 0075 9384 0000', {}],
  ['Str. Unirii nr. 2, Arad, jud. Arad', {}],
  ['buc. 2 100,00 10% 180,00 19% 34,20', { lines: [aLine({ discountPercent: '10' })] }],
  [
    'TVA 19% din 30,09 5,73 lei Total de plată 35,82 lei',
    { lines: Array(3).fill(aLine({ qty: '1', unitPrice: '10.03' })) },
  ],
  ['Temeiul scutirii de TVA: art. 292', exempt],
  ['Taxare inversă', { lines: [aLine({ vatRate: 0, zeroVatReason: 'reverse_charge' })] }],
  ['Scutit conform art. 310', { seller: { vatPayer: false } }],
  ['Proforma nu este document fiscal', { type: 'proforma' }],
  ['Pop & Fiii <Vest> $& SRL', { buyer: { name: 'Pop & Fiii <Vest> $& SRL' } }],
])('an invoice prints “%s”', (text, details) => {
  expect(textOf(invoicePaper(anInvoiceRecord(details)))).toContain(text);
});

test('the invoice of a seller without VAT shows no rate', () => {
  expect(textOf(invoicePaper(anInvoiceRecord({ seller: { vatPayer: false } })))).not.toContain('%');
});

test('a cancelled invoice says so', () => {
  expect(textOf(invoicePaper({ ...anInvoiceRecord(), status: 'cancelled' }))).toContain('ANULATĂ');
});

test('a storno prints which invoice it corrects', () => {
  const storno = composeStorno(anInvoiceRecord(), { quantities: ['2'], notes: '' }, '2027-02-01');
  expect(textOf(invoicePaper(numbered(storno, { number: 149 })))).toContain(
    'Stornează factura GOR 0148 din 12.01.2027',
  );
});

test('a chitanță gives the sum in figures and in words, and what it is for', () => {
  const date = '2027-01-15';
  const paper = cashReceiptPaper(
    anInvoiceRecord(),
    { amount: 100_50, date },
    { series: 'CH', number: 7, date },
  );
  expect(textOf(paper)).toContain(
    '100,50 lei , adică o sută de lei și cincizeci de bani, reprezentând o parte din contravaloarea facturii GOR 0148',
  );
});
