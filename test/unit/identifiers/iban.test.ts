import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { formatIban } from '../../../src/domain/identifiers/iban';
import { ibanSchema } from '../../../src/domain/identifiers/schemas';

const IBAN = 'RO49AAAA1B31007593840000';

test.each([
  ['ro49 aaaa 1b31 0075 9384 0000', IBAN],
  ['RO49-AAAA-1B31-0075-9384-0000', IBAN],
  ['DE89 3704 0044 0532 0130 00', 'DE89370400440532013000'],
])('“%s” is the account %s', (typed, iban) => {
  expect(parseOrRefuse(ibanSchema, typed)).toBe(iban);
});

test.each([
  ['a wrong digit', 'RO49AAAA1B31007593840001'],
  ['a missing digit', IBAN.slice(0, -1)],
  ['a zero for the O', IBAN.replace('O', '0')],
])('an IBAN with %s is refused', (_, typed) => {
  expect(() => parseOrRefuse(ibanSchema, typed)).toThrow('common.invalidIban');
});

test('an IBAN is printed in groups of four', () => {
  expect(formatIban(IBAN)).toBe('RO49 AAAA 1B31 0075 9384 0000');
});
