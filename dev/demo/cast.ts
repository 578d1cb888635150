import type { Role } from '../../src/domain/account/profile';
import type { CompanyIdentity } from '../../src/domain/companies/company';
import type { Day } from '../../src/domain/dates/days';
import { type Actor, signUp } from '../actors';
import { addColleague, addOwner } from '../invitations';
import { inventedFiscalCode } from './invented';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';

/** A client company, through its two people. Both act in that company. */
export interface Client {
  owner: Actor;
  accountant: Actor;
}

export const TRADES = ['workshop', 'shop', 'studio'] as const;
export type Trade = (typeof TRADES)[number];

/** An accounting firm's three clients, with a history from `firstDay` up to `today`. */
export interface Demo extends Record<Trade, Client> {
  firstDay: Day;
  today: Day;
}

const COMPANIES: Record<Trade, CompanyIdentity> = {
  workshop: {
    name: 'Atelier Gorun SRL',
    fiscalCode: inventedFiscalCode(1),
    regNumber: 'J08/1412/2016',
    address: { street: 'Str. Lungă nr. 112', city: 'Brașov', county: 'BV' },
    vatPayer: true,
  },
  shop: {
    name: 'Merinde din Deal SRL',
    fiscalCode: inventedFiscalCode(2),
    regNumber: 'J32/804/2019',
    address: { street: 'Str. Ocnei nr. 9', city: 'Sibiu', county: 'SB' },
    vatPayer: true,
  },
  studio: {
    name: 'Studio Peniță SRL',
    fiscalCode: inventedFiscalCode(3),
    regNumber: 'J40/6021/2022',
    address: { street: 'Str. Popa Nan nr. 21, ap. 4', city: 'Sector 3', county: 'B' },
    vatPayer: false,
  },
};

function person(login: keyof typeof DEMO_LOGINS, role: Role): Promise<Actor> {
  const { email, name } = DEMO_LOGINS[login];
  return signUp(
    { email, password: DEMO_PASSWORD },
    {
      displayName: name,
      role,
      firmName: 'Marin Conta SRL',
      firmFiscalCode: inventedFiscalCode(0),
      language: 'ro',
    },
  );
}

export async function createCast(firstDay: Day, today: Day): Promise<Demo> {
  const admin = await person('admin', 'accountant');
  await addColleague(admin, await person('accountant', 'entrepreneur'));

  async function client(trade: Trade): Promise<Client> {
    const { id } = await admin.on(firstDay).call('companies', 'create', COMPANIES[trade]);
    const accountant = admin.in(id);
    const owner = await addOwner(accountant.on(firstDay), await person(trade, 'entrepreneur'));
    return { owner, accountant };
  }

  return {
    firstDay,
    today,
    workshop: await client('workshop'),
    shop: await client('shop'),
    studio: await client('studio'),
  };
}
