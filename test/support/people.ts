import { FieldValue } from 'firebase-admin/firestore';
import { signUp } from '../../dev/actors';
import { inventedFiscalCode } from '../../dev/demo/invented';
import { companies } from '../../functions/src/core/firestore';
import { newId } from '../../src/domain/identifiers/ids';

// Each test makes people and companies of its own, so that tests can share the emulators.

export function anEmail() {
  return `${newId().toLowerCase()}@raboj.test`;
}

export function anEntrepreneur(details = {}) {
  return signUp(
    { email: anEmail(), password: 'parola-de-test' },
    {
      displayName: 'Ana Pop',
      role: 'entrepreneur',
      firmName: '',
      firmFiscalCode: null,
      language: 'ro',
      ...details,
    },
  );
}

/** The admin of a new firm. */
export function anAccountant(details = {}) {
  return anEntrepreneur({
    displayName: 'Dan Ilie',
    role: 'accountant',
    firmName: 'Ilie Conta SRL',
    ...details,
  });
}

export function companyDetails(details = {}) {
  return {
    name: 'Gorun Mobilă SRL',
    fiscalCode: inventedFiscalCode(100),
    regNumber: 'J08/100/2020',
    address: { street: 'Str. Morii nr. 1', city: 'Brașov', county: 'BV' },
    vatPayer: true,
    ...details,
  };
}

/** The owner of a new company with no firm, acting in it. Its fiscal series is GOR. */
export async function anOwner(details = {}) {
  const owner = await anEntrepreneur();
  const company = await owner.call('companies', 'create', companyDetails(details));
  return owner.in(company.id);
}

/** A firm's admin and their client, both acting in the client's company. */
export async function anAccountantAndClient(details = {}) {
  const [accountant, client] = await Promise.all([anAccountant(), anEntrepreneur()]);
  const { id } = await accountant.call('companies', 'create', companyDetails(details));
  await companies
    .doc(id)
    .update({ ownerUserId: client.userId, memberUserIds: FieldValue.arrayUnion(client.userId) });
  return { accountant: accountant.in(id), client: client.in(id) };
}
