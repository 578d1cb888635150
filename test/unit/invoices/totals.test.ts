import fc from 'fast-check';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { priceLine, totalOf, vatGroupsOf } from '../../../src/domain/invoices/totals';
import {
  lineAsTyped,
  readableLines,
  typedLineSchema,
} from '../../../src/domain/invoices/typedLine';
import { isRateInForce, standardVatRate, VAT_RATES } from '../../../src/domain/invoices/vat';
import { checkTotals } from '../../../src/domain/invoices/verification';
import { aLine, anInvoiceRecord } from '../../support/invoiceRecords';

const ONE_OF_10_03 = aLine({ qty: '1', unitPrice: '10.03' });

test.each([
  ['2 × 100.00 at 19%', [aLine()], 200_00, 38_00],
  ['1 × 42.50 at 19%', [aLine({ qty: '1', unitPrice: '42.50' })], 42_50, 8_08],
  ['0.5 × 2.01', [aLine({ qty: '0.5', unitPrice: '2.01', vatRate: 0 })], 1_01, 0],
  ['three lines of 10.03 at 19%', Array(3).fill(ONE_OF_10_03), 30_09, 5_73],
  ['3 × 0.335 less 50%', [aLine({ qty: '3', unitPrice: '0.335', discountPercent: '50' })], 50, 10],
])('%s is rounded once a line, halves up', (_, lines, netTotal, vatTotal) => {
  expect(totalOf(lines.map(line => priceLine(line, true)))).toEqual({
    netTotal,
    vatTotal,
    grossTotal: netTotal + vatTotal,
  });
});

test('a line agrees with the same sum done in whole numbers', () => {
  const halfUp = (value, divisor) => (2n * value + divisor) / (2n * divisor);
  const agrees = (thousandths, tenThousandths, vatRate) => {
    const line = aLine({ qty: `${thousandths}e-3`, unitPrice: `${tenThousandths}e-4`, vatRate });
    const net = halfUp(thousandths * tenThousandths, 100_000n);
    const vat = halfUp(net * BigInt(vatRate), 100n);
    expect(priceLine(line, true)).toMatchObject({ net: Number(net), vat: Number(vat) });
  };
  const figure = fc.bigInt(1n, 99_999_999n);
  fc.assert(fc.property(figure, figure, fc.constantFrom(...VAT_RATES), agrees), {
    seed: 148,
    numRuns: 1000,
  });
});

test('the base and the VAT are summed by rate', () => {
  const { lines } = anInvoiceRecord({ lines: [11, 21, 11].map(vatRate => aLine({ vatRate })) });
  expect(vatGroupsOf(lines)).toMatchObject([
    { vatRate: 21, net: 200_00, vat: 42_00 },
    { vatRate: 11, net: 400_00, vat: 44_00 },
  ]);
});

test.each([
  ['2025-07-31', 19, [19, 9, 5, 0]],
  ['2025-08-01', 21, [21, 11, 0]],
])('on %s the standard rate is %i', (day, standard, inForce) => {
  expect(standardVatRate(day)).toBe(standard);
  expect(VAT_RATES.filter(rate => isRateInForce(rate, day))).toEqual(inForce);
});

test.each([
  [{ qty: '0' }, 'invoices.zeroQuantity'],
  [{ qty: '-1' }, 'common.negative'],
  [{ qty: '0,0001' }, 'common.tooManyDecimals'],
  [{ unitPrice: '' }, 'common.required'],
  [{ unitPrice: '1.250' }, 'common.ambiguousNumber'],
  [{ discountPercent: '101' }, 'common.tooLarge'],
  [{ description: 'x'.repeat(201) }, 'common.tooLong'],
])('a line typed with %j is refused', (typed, code) => {
  expect(() => parseOrRefuse(typedLineSchema, aLine(typed))).toThrow(code);
});

test('a line put back into the form reads as the same line', () => {
  const line = aLine({ qty: '1.125', unitPrice: '1.255', discountPercent: '2.5' });
  expect(parseOrRefuse(typedLineSchema, lineAsTyped(line))).toEqual(line);
});

test('the running total leaves out a line that cannot be read yet', () => {
  const lines = readableLines([aLine({ description: '' }), aLine({ unitPrice: '12,,' })], true);
  expect(totalOf(lines).grossTotal).toBe(238_00);
});

test.each([
  ['as issued', {}, 'right'],
  ['with VAT worked out on the whole net', { vatTotal: 5_72, grossTotal: 35_81 }, 'wrong'],
])('Verify judges three lines of 10.03 %s', (_, stored, verdict) => {
  const invoice = anInvoiceRecord({ lines: Array(3).fill(ONE_OF_10_03) });
  expect(checkTotals({ ...invoice, ...stored })).toBe(verdict);
});
