import { signUp } from '../../dev/actors';
import { inventedFiscalCode } from '../../dev/demo/invented';
import { addColleague, addMember, addOwner } from '../../dev/invitations';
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

/** A firm's admin, acting in a company that the firm added and nobody has joined. */
export async function anAccountantWithCompany(details = {}) {
  const accountant = await anAccountant();
  const company = await accountant.call('companies', 'create', companyDetails(details));
  return accountant.in(company.id);
}

/** A firm's admin and their client, both acting in the company that the client owns. */
export async function anAccountantAndClient(details = {}) {
  const [accountant, guest] = await Promise.all([
    anAccountantWithCompany(details),
    anEntrepreneur(),
  ]);
  return { accountant, client: await addOwner(accountant, guest) };
}

/** A plain member of the company that the inviter acts in. */
export async function aMemberOf(inviter, details = {}) {
  return addMember(inviter, await anEntrepreneur({ displayName: 'Vlad Ene', ...details }));
}

/** An accountant of the admin's firm who is no admin. */
export async function aColleagueOf(admin, details = {}) {
  return addColleague(admin, await anEntrepreneur({ displayName: 'Irina Sas', ...details }));
}
