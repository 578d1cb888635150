import { composeIBAN } from 'ibantools';
import { recordsOf } from '../../functions/src/core/firestore';
import { customersOf } from '../../functions/src/customers/records';
import { firstSeriesOf } from '../../src/domain/companies/series';
import type { Customer, CustomerDetails } from '../../src/domain/customers/customer';
import type { County } from '../../src/domain/parties/counties';
import { wordsOf } from '../../src/domain/text/fold';
import type { Actor } from '../actors';
import { companyOf } from '../changes';
import { type Demo, type Trade, TRADES } from './cast';
import { inventedFiscalCode } from './invented';

export const DEMO_SERIES: Record<Trade, string> = { workshop: 'GOR', shop: 'MER', studio: 'PEN' };

const BANKS = { BTRL: 'Banca Transilvania', INGB: 'ING Bank', RNCB: 'BCR' };

const SETTINGS = {
  workshop: { serial: 10, shareCapital: 2_000_000, paymentTermDays: 15, banks: ['BTRL', 'INGB'] },
  shop: { serial: 30, shareCapital: 500_000, paymentTermDays: 10, banks: ['RNCB'] },
  studio: { serial: 40, shareCapital: 20_000, paymentTermDays: 14, banks: ['INGB'] },
} as const;

type Kind = 'vatPayer' | 'noVat' | 'person';
type Row = [name: string, kind: Kind, street: string, city: string, county: County];

const CUSTOMERS: Record<Trade, Row[]> = {
  workshop: [
    ['Cafeneaua Tâmpa SRL', 'vatPayer', 'Str. Republicii nr. 38', 'Brașov', 'BV'],
    ['Pensiunea Trei Brazi SRL', 'vatPayer', 'Str. Libertății nr. 74', 'Predeal', 'BV'],
    ['Nordvest Construct SRL', 'vatPayer', 'Calea Turzii nr. 150', 'Cluj-Napoca', 'CJ'],
    ['Clinica Arnica SRL', 'noVat', 'Bd. Griviței nr. 51', 'Brașov', 'BV'],
    ['Librăria Cetății SRL', 'vatPayer', 'Str. Cetății nr. 6', 'Sibiu', 'SB'],
    ['Brutăria Spicul SRL', 'vatPayer', 'Str. Lungă nr. 203', 'Codlea', 'BV'],
    ['Hotel Poiana Ursului SA', 'vatPayer', 'Bd. Carol I nr. 19', 'Sinaia', 'PH'],
    ['Compas Arhitectură SRL', 'vatPayer', 'Str. Viitorului nr. 88', 'Sector 2', 'B'],
    ['Grădinița Licurici SRL', 'noVat', 'Str. Morii nr. 14', 'Ghimbav', 'BV'],
    ['Irina Vlădescu', 'person', 'Str. Castanilor nr. 7, ap. 12', 'Brașov', 'BV'],
  ],
  shop: [
    ['Bistro Turnul Sfatului SRL', 'vatPayer', 'Piața Mică nr. 27', 'Sibiu', 'SB'],
    ['Pensiunea Mărginimea SRL', 'noVat', 'Str. Șteaza nr. 41', 'Săliște', 'SB'],
    ['Cibin Catering SRL', 'vatPayer', 'Șos. Alba Iulia nr. 62', 'Sibiu', 'SB'],
    ['Ceainăria Teiul SRL', 'noVat', 'Str. Măgurii nr. 3', 'Cisnădie', 'SB'],
  ],
  studio: [
    ['Editura Corabia de Hârtie SRL', 'vatPayer', 'Str. Plantelor nr. 45', 'Sector 2', 'B'],
    ['Crama Dealul Cocorilor SRL', 'vatPayer', 'Str. Viilor nr. 2', 'Urlați', 'PH'],
    ['Prăjitoria Bob cu Bob SRL', 'noVat', 'Calea Dorobanți nr. 120', 'Sector 1', 'B'],
    ['Busola Software SRL', 'vatPayer', 'Str. Memorandumului nr. 10', 'Cluj-Napoca', 'CJ'],
    ['Matei Dobre', 'person', 'Str. Sibiu nr. 15, ap. 31', 'Sector 6', 'B'],
  ],
};

/** The trade register's own numbers for the counties. */
const REGISTER_OFFICES: Partial<Record<County, string>> = {
  B: '40',
  BV: '08',
  CJ: '12',
  PH: '29',
  SB: '32',
};

function inventedIban(bank: keyof typeof BANKS, serial: number): string {
  const bban = bank + inventedFiscalCode(serial).padStart(16, '0');
  return composeIBAN({ countryCode: 'RO', bban }) ?? '';
}

function detailsOf([name, kind, street, city, county]: Row, serial: number): CustomerDetails {
  const isCompany = kind !== 'person';
  const regNumber = `J${REGISTER_OFFICES[county]}/${serial * 53}/${2008 + (serial % 15)}`;
  return {
    name,
    fiscalCode: isCompany ? inventedFiscalCode(serial) : null,
    regNumber: isCompany ? regNumber : '',
    address: { street, city, county },
    vatPayer: kind === 'vatPayer',
    iban: isCompany ? inventedIban('BTRL', serial) : null,
    email: `contact@${wordsOf(name).slice(0, 2).join('')}.example`,
  };
}

async function setUp(user: Actor, trade: Trade): Promise<void> {
  const { serial, banks, ...settings } = SETTINGS[trade];
  const company = await companyOf(user);
  const bankAccounts = banks.map(bank => ({ iban: inventedIban(bank, serial), bank: BANKS[bank] }));
  await user.call('companies', 'update', { ...company, ...settings, bankAccounts });
  await user.call('companies', 'saveSeries', {
    name: DEMO_SERIES[trade],
    kind: 'fiscal',
    nextNumber: 1,
    replaces: firstSeriesOf(company.name)[0].id,
  });
  for (const [index, row] of CUSTOMERS[trade].entries()) {
    await user.call('customers', 'create', detailsOf(row, serial + index + 1));
  }
}

/** Completes each company's settings, and gives it its customers. */
export async function addCustomers(demo: Demo): Promise<void> {
  await Promise.all(TRADES.map(trade => setUp(demo[trade].owner.on(demo.firstDay), trade)));
}

export async function demoCustomersOf({ companyId }: Actor): Promise<Customer[]> {
  return recordsOf(await customersOf(companyId).orderBy('sortName').get());
}
