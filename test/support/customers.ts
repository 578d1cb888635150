import { inventedFiscalCode } from '../../dev/demo/invented';

let made = 0;

/** Each has a fiscal code of its own, since a company holds a code once. */
export function customerDetails(details = {}) {
  return {
    name: 'Cafeneaua Tâmpa SRL',
    fiscalCode: inventedFiscalCode(1000 + made++),
    regNumber: 'J02/200/2021',
    address: { street: 'Str. Unirii nr. 5', city: 'Arad', county: 'AR' },
    vatPayer: true,
    iban: null,
    email: null,
    ...details,
  };
}

export const PRIVATE_PERSON = {
  name: 'Ion Rusu',
  fiscalCode: null,
  regNumber: '',
  vatPayer: false,
};

/** A customer of the company that the user acts in. */
export function aCustomer(user, details = {}) {
  return user.call('customers', 'create', customerDetails(details));
}
