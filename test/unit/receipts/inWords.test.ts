import { amountInWords } from '../../../src/domain/receipts/inWords';

test.each([
  [1, 'zero lei și un ban'],
  [1_00, 'un leu'],
  [2_02, 'doi lei și doi bani'],
  [19_20, 'nouăsprezece lei și douăzeci de bani'],
  [21_00, 'douăzeci și unu de lei'],
  [101_00, 'o sută unu lei'],
  [238_00, 'două sute treizeci și opt de lei'],
  [1000_00, 'o mie de lei'],
  [2016_00, 'două mii șaisprezece lei'],
  [12_012_00, 'douăsprezece mii doisprezece lei'],
  [21_000_00, 'douăzeci și una de mii de lei'],
  [162_500_00, 'o sută șaizeci și două de mii cinci sute de lei'],
  [1_000_000_00, 'un milion de lei'],
  [22_000_014_00, 'douăzeci și două de milioane paisprezece lei'],
])('%i bani are “%s”', (amount, words) => {
  expect(amountInWords(amount)).toBe(words);
});
