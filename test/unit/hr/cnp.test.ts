import {
  birthDateOf,
  cnpCheckDigit,
  cnpSchema,
  isValidCnp,
} from '../../../src/domain/identifiers/cnp';

const completed = body => body + cnpCheckDigit(body);

test.each([
  ['the weighted sum modulo 11', '180010199001', 4],
  ['1 when that leaves 10', '180010199009', 1],
])('the check digit is %s', (_, body, digit) => {
  expect(cnpCheckDigit(body)).toBe(digit);
});

test.each([
  ['county 70', '504043070001'],
  ['first digit 7', '785061599001'],
  ['first digit 8', '801022899001'],
  ['a birth on 29 February 2000', '600022999001'],
])('a CNP with %s is accepted', (_, body) => {
  expect(isValidCnp(completed(body))).toBe(true);
});

test.each([
  ['a wrong check digit', '1800101990010'],
  ['twelve digits', '180010199001'],
  ['a birth on 30 February', completed('180023099001')],
  ['first digit 0', completed('080010199001')],
])('a CNP with %s is refused', (_, cnp) => {
  expect(isValidCnp(cnp)).toBe(false);
});

test('a CNP may be typed in groups', () => {
  expect(cnpSchema.parse(' 1 800101 99 001 4 ')).toBe('1800101990014');
});

test.each([
  ['290072299001', '1990-07-22'],
  ['504043099001', '2004-04-30'],
  ['785061599001', '1985-06-15'],
  ['803022899001', '2003-02-28'],
])('the holder of %s was born on %s', (body, day) => {
  expect(birthDateOf(completed(body))).toBe(day);
});
