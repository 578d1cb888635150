import { companyRegister } from '../../functions/src/register/bundled';
import type { CompanyRegister } from '../../functions/src/register/CompanyRegister';
import { AppError } from '../../src/domain/errors/AppError';

// A fake serves the handlers that run in the test's process. The emulator keeps the starter set.

let standIn = null;

afterEach(() => standIn?.mockRestore());

function standInWith(fake: CompanyRegister) {
  standIn = jest.spyOn(companyRegister, 'lookUp').mockImplementation(fake.lookUp);
}

function anEntry(facts) {
  return {
    name: 'FIRMA DIN REGISTRU SRL',
    regNumber: 'J12/300/2015',
    address: { street: 'Str. Horea, nr. 3', city: 'Cluj-Napoca', county: 'CJ' },
    vatPayer: true,
    status: 'active',
    remark: null,
    ...facts,
  };
}

/** Until the test ends, the register holds only these companies. Each needs its `fiscalCode`. */
export function fakeTheRegister(companies) {
  standInWith({
    lookUp: async fiscalCode => ({
      entry: companies.map(anEntry).find(entry => entry.fiscalCode === fiscalCode) ?? null,
      source: 'Registru de test',
      asOf: '2026-12-01',
    }),
  });
}

export function breakTheRegister() {
  standInWith({ lookUp: () => Promise.reject(new AppError('register.unavailable')) });
}
