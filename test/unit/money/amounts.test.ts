import fc from 'fast-check';
import {
  amountAsTyped,
  formatAmount,
  formatLei,
  MAX_BANI,
  parseAmount,
  shareOf,
} from '../../../src/domain/money/bani';
import { parseDecimal } from '../../../src/domain/money/decimals';

const seeded = { seed: 20270108 };
const anyAmount = fc.integer({ min: -MAX_BANI, max: MAX_BANI });

test.each([
  ['45,50', 4550],
  ['45.50', 4550],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1 234,56', 123456],
  ['1\u00a0234,56', 123456],
  ['2.345.000,00', 234500000],
  ['2.345.000', 234500000],
  [' 12 lei', 1200],
  [',5', 50],
  ['90,', 9000],
  ['-15,00', -1500],
  ['-0', 0],
])('the typed amount %j is %i bani', (typed, bani) => {
  expect(parseAmount(typed)).toBe(bani);
});

test.each(['1.250', '1,250'])('the amount %j is refused with both of its readings', typed => {
  expect(() => parseAmount(typed)).toThrow(
    expect.objectContaining({
      code: 'common.ambiguousNumber',
      params: { whole: '1250', fraction: '1,25' },
    }),
  );
});

test.each([
  ['', 'common.required'],
  ['12,3,4', 'common.notANumber'],
  ['1e5', 'common.notANumber'],
  ['12 34', 'common.notANumber'],
  [',', 'common.notANumber'],
  ['0,005', 'common.tooManyDecimals'],
  ['10000000000', 'common.tooLarge'],
])('the typed amount %j is refused as %s', (typed, code) => {
  expect(() => parseAmount(typed)).toThrow(code);
});

test.each([
  ['0.125', '0.125'],
  ['1,255', '1.255'],
])('%j is %s where three decimals are allowed', (typed, decimal) => {
  expect(parseDecimal(typed, 3)).toBe(decimal);
});

test.each([
  [1258400, '12.584,00\u00a0lei'],
  [-12345678, '-123.456,78\u00a0lei'],
  [5, '0,05\u00a0lei'],
  [-0, '0,00\u00a0lei'],
])('%d bani are shown as %s', (bani, shown) => {
  expect(formatLei(bani)).toBe(shown);
});

test('half a ban rounds away from zero', () => {
  expect([shareOf(4250, 19, 100), shareOf(-4250, 19, 100)]).toEqual([808, -808]);
});

test.each([
  ['shown', formatAmount],
  ['put in a field', amountAsTyped],
])('any amount reads back the same after it is %s', (_, write) => {
  fc.assert(
    fc.property(anyAmount, amount => {
      expect(parseAmount(write(amount))).toBe(amount);
    }),
    seeded,
  );
});

test('a percentage of any amount is within half a ban of the exact one', () => {
  fc.assert(
    fc.property(anyAmount, fc.nat(100), (amount, rate) => {
      expect(Math.abs(shareOf(amount, rate, 100) * 100 - amount * rate)).toBeLessThanOrEqual(50);
    }),
    seeded,
  );
});
