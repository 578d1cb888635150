import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { formatFiscalCode } from '../../../src/domain/identifiers/fiscalCode';
import { fiscalCodeSchema } from '../../../src/domain/identifiers/schemas';

test.each([
  ['18547290', '18547290'],
  ['ro 18 547 290', '18547290'],
  [' RO18547290 ', '18547290'],
  ['RO-18.547.290', '18547290'],
  ['0018547290', '18547290'],
  ['2816464', '2816464'],
  ['27', '27'],
])('“%s” is the fiscal code %s', (typed, code) => {
  expect(parseOrRefuse(fiscalCodeSchema, typed)).toBe(code);
});

test.each([
  ['a wrong check digit', '18547291'],
  ['two swapped digits', '2814664'],
  ['one digit', '0'],
  ['eleven digits', '18547290000'],
  ['only its prefix', 'RO'],
  ['another country’s prefix', 'DE18547290'],
  ['a letter for a zero', '1854729O'],
])('a fiscal code with %s is refused', (_, typed) => {
  expect(() => parseOrRefuse(fiscalCodeSchema, typed)).toThrow('common.invalidFiscalCode');
});

test.each([
  [true, 'RO18547290'],
  [false, '18547290'],
])('with VAT status %s, the code is printed as %s', (vatPayer, printed) => {
  expect(formatFiscalCode('18547290', vatPayer)).toBe(printed);
});
