import fc from 'fast-check';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import {
  composeStorno,
  creditedLinesAfter,
  stornoLines,
} from '../../../src/domain/invoices/storno';
import { totalOf } from '../../../src/domain/invoices/totals';
import { typedStornoSchema } from '../../../src/domain/invoices/typedStorno';
import { baniToLei, sumOf } from '../../../src/domain/money/bani';
import { aLine, anInvoiceRecord } from '../../support/invoiceRecords';

const stornoOf = (invoice, quantities) =>
  composeStorno(invoice, { quantities, notes: '' }, '2027-02-01');

test('a storno names its original, and has negative quantities at the same price and rate', () => {
  expect(stornoOf(anInvoiceRecord(), ['1'])).toMatchObject({
    stornoOf: { fullNumber: 'GOR 0148', issueDate: '2027-01-12' },
    lines: [{ qty: '-1', unitPrice: '100', vatRate: 19, net: -100_00, vat: -19_00 }],
    grossTotal: -119_00,
  });
});

test.each([
  ['more than was invoiced', {}, ['2.001'], 'stornoTooLarge'],
  ['nothing', {}, ['0'], 'emptyStorno'],
  ['a proforma', { type: 'proforma' }, ['1'], 'notCreditable'],
])('a storno of %s is refused', (_, details, quantities, code) => {
  expect(() => stornoOf(anInvoiceRecord(details), quantities)).toThrow(`invoices.${code}`);
});

test('the form reads a blank quantity as none', () => {
  const schema = typedStornoSchema(anInvoiceRecord({ lines: [aLine(), aLine()] }));
  expect(parseOrRefuse(schema, { quantities: ['', '1,5'], notes: '' }).quantities).toEqual([
    '0',
    '1.5',
  ]);
});

test('partial stornos that cover an invoice add up to it, to the ban', () => {
  const addUp = (halves, price) => {
    const qty = String(sumOf(halves, count => count / 2));
    const invoice = anInvoiceRecord({ lines: [aLine({ qty, unitPrice: baniToLei(price) })] });
    const takenBack = halves.flatMap(count => {
      const lines = stornoLines(invoice, [String(count / 2)]);
      invoice.creditedLines = creditedLinesAfter(invoice, { lines, status: 'issued' });
      return lines;
    });
    expect(totalOf([...invoice.lines, ...takenBack])).toEqual({
      netTotal: 0,
      vatTotal: 0,
      grossTotal: 0,
    });
  };
  const halves = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 6 });
  fc.assert(fc.property(halves, fc.integer({ min: 1, max: 99_999 }), addUp), {
    seed: 148,
    numRuns: 500,
  });
});
