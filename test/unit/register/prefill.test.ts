import { NO_ADDRESS } from '../../../src/domain/parties/address';
import { BLANK_PARTY } from '../../../src/domain/parties/party';
import { partyFrom } from '../../../src/domain/register/entry';

const ARAD = { street: '', city: 'Arad', county: 'AR' };
const ENTRY = { fiscalCode: '19', name: 'MOARA SRL', regNumber: '', address: ARAD, vatPayer: null };

test('a fact that the register lacks leaves what was typed', () => {
  const typed = { ...BLANK_PARTY, regNumber: 'J02/1/2020', vatPayer: true };
  expect(partyFrom(ENTRY, typed)).toMatchObject({
    name: 'MOARA SRL',
    regNumber: 'J02/1/2020',
    vatPayer: true,
  });
});

test('a company known to pay no VAT turns the switch off', () => {
  const typed = { ...BLANK_PARTY, vatPayer: true };
  expect(partyFrom({ ...ENTRY, vatPayer: false }, typed).vatPayer).toBe(false);
});

test.each([
  ['stays in the same town', ARAD, 'ARAD', 'Str. Mea 1'],
  ['stays when no town was typed', ARAD, '', 'Str. Mea 1'],
  ['stays when the register has no address', NO_ADDRESS, 'Sibiu', 'Str. Mea 1'],
  ['does not move to another town', ARAD, 'Sibiu', ''],
  ['gives way to the registered one', { ...ARAD, street: 'Str. Lor 2' }, 'Arad', 'Str. Lor 2'],
])('a typed street %s', (_, address, city, street) => {
  const typed = { ...BLANK_PARTY, address: { street: 'Str. Mea 1', city, county: null } };
  expect(partyFrom({ ...ENTRY, address }, typed).address.street).toBe(street);
});
