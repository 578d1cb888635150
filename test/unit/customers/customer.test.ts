import { customersMatching, newCustomer } from '../../../src/domain/customers/customer';
import { customerAsTyped, customerFormSchema } from '../../../src/domain/customers/form';
import { withRunningBalance } from '../../../src/domain/customers/statement';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { customerDetails } from '../../support/customers';

const submitted = typed => parseOrRefuse(customerFormSchema, { ...customerAsTyped({}), ...typed });

test.each([
  ['TAMP caf', 1],
  ['tâmpa srl', 1],
  ['ro 18 547 290', 1],
  ['RO1854', 1],
  ['arad', 1],
  ['ampa', 0],
  ['constructor', 0],
])('searching “%s” finds %i customers', (typed, count) => {
  const details = customerDetails({ name: 'Cafeneaua Tâmpa S.R.L.', fiscalCode: '18547290' });
  expect(customersMatching([newCustomer('id', details, 0)], typed)).toHaveLength(count);
});

test('a company needs its fiscal code', () => {
  expect(() => submitted({ name: 'Moara SRL' })).toThrow(/common.required.*fiscalCode/);
});

test('a private person keeps nothing of the hidden company fields', () => {
  const typed = { isPerson: true, name: 'Ion', fiscalCode: '12', regNumber: 'J', vatPayer: true };
  expect(submitted(typed)).toMatchObject({ fiscalCode: null, regNumber: '', vatPayer: false });
});

test('the running balance of a first page needs none of the older lines', () => {
  const lines = withRunningBalance([{ amount: -10_000 }, { amount: 23_800 }], 63_800);
  expect(lines.map(line => line.balanceAfter)).toEqual([63_800, 73_800]);
});
