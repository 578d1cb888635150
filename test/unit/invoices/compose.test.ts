import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { conversionOf } from '../../../src/domain/invoices/compose';
import { obstacleToCancelling } from '../../../src/domain/invoices/state';
import { duplicateOf, typedInvoiceSchema } from '../../../src/domain/invoices/typedInvoice';
import { NO_ADDRESS } from '../../../src/domain/parties/address';
import { aLine, anInvoiceRecord } from '../../support/invoiceRecords';

const untaxed = zeroVatReason => [aLine({ vatRate: 0, zeroVatReason })];
const NO_SECTOR = { street: 'Str. Lipscani nr. 1', city: 'București', county: 'B' };

test.each([
  ['no reason for 0% VAT', { lines: untaxed(null) }, 'noZeroVatReason'],
  ['an exemption but no ground', { lines: untaxed('exempt') }, 'noExemptionGround'],
  [
    'reverse charge to a buyer without VAT',
    { lines: untaxed('reverse_charge'), buyer: { vatPayer: false } },
    'reverseChargeBuyer',
  ],
  ['a seller without an address', { seller: { address: NO_ADDRESS } }, 'incompleteAddress'],
  ['a Bucharest buyer without a sector', { buyer: { address: NO_SECTOR } }, 'incompleteAddress'],
  ['a total of zero', { lines: [aLine({ discountPercent: '100' })] }, 'zeroTotal'],
  ['a total past the limit', { lines: [aLine({ qty: '999999999' })] }, 'totalTooLarge'],
  ['no lines', { lines: [] }, 'noLines'],
])('an invoice with %s is refused', (_, details, code) => {
  expect(() => anInvoiceRecord(details)).toThrow(`invoices.${code}`);
});

test.each([
  [{ dueDate: '2027-01-11' }, 'dueBeforeIssue'],
  [{ supplyDate: '2027-01-13' }, 'suppliedAfterIssue'],
])('the form of 12 January refuses %j', (dates, code) => {
  const typed = { ...duplicateOf(anInvoiceRecord(), '2027-01-12'), ...dates };
  expect(() => parseOrRefuse(typedInvoiceSchema(true), typed)).toThrow(`invoices.${code}`);
});

test('a seller who is not a VAT payer charges none', () => {
  expect(anInvoiceRecord({ seller: { vatPayer: false } })).toMatchObject({
    vatTotal: 0,
    grossTotal: 200_00,
  });
});

test('a proforma needs no complete address, and nothing is owed on it', () => {
  const proforma = anInvoiceRecord({ type: 'proforma', buyer: { address: NO_ADDRESS } });
  expect(proforma).toMatchObject({ grossTotal: 238_00, balance: 0, isOpen: false });
});

test.each([
  [null, 21],
  ['2025-07-20', 19],
])(
  'a proforma of July 2025 with the supply date %s converts in August at %i percent',
  (supplyDate, rate) => {
    const proforma = anInvoiceRecord({ type: 'proforma', issueDate: '2025-07-28', supplyDate });
    expect(conversionOf(proforma, 'GOR', '2025-08-04').lines[0].vatRate).toBe(rate);
  },
);

test('a duplicate takes today’s date and standard rate, and keeps the payment term', () => {
  const old = anInvoiceRecord({ issueDate: '2025-07-01', dueDate: '2025-07-31' });
  expect(duplicateOf(old, '2027-03-01')).toMatchObject({
    issueDate: '2027-03-01',
    dueDate: '2027-03-31',
    lines: [{ vatRate: 21 }],
  });
});

test.each([
  [{}, null, null],
  [{ sentAt: 1 }, null, 'invoices.alreadySent'],
  [{ submittedAt: 1 }, null, 'invoices.alreadySent'],
  [{ creditedTotal: 1 }, null, 'invoices.hasReceipts'],
  [{}, '2027-01-12', 'invoices.cancelLocked'],
  [{ type: 'proforma', sentAt: 1 }, '2027-01-12', null],
  [{ type: 'proforma', status: 'converted' }, null, 'invoices.converted'],
])(
  'with %j and books locked through %s, the obstacle to cancelling is %s',
  (state, lockedThrough, obstacle) => {
    expect(obstacleToCancelling({ ...anInvoiceRecord(), ...state }, [], { lockedThrough })).toBe(
      obstacle,
    );
  },
);
