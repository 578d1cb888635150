import {
  type CustomerDetails,
  customerSchema,
  listKeysOf,
  newCustomer,
} from '../../../src/domain/customers/customer';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { type Address, findSector, formatAddress } from '../../../src/domain/parties/address';
import { findCounty } from '../../../src/domain/parties/counties';
import { printedCodeOf } from '../../../src/domain/parties/party';
import { dotted } from '../../../src/domain/text/dotted';
import { fold, wordsOf } from '../../../src/domain/text/fold';
import { recordsOf } from '../core/firestore';
import { customersOf } from '../customers/records';
import { cellError } from '../files/table/cellError';
import type { TableRow } from '../files/table/readTable';
import { answerIn, codeIn, fullNameIn, textIn } from './cells';
import type { List } from './List';

const headings = {
  name: [
    'Denumire',
    'Denumire client',
    'Nume client',
    'Denumire firmă',
    'Nume firmă',
    'Denumire partener',
    'Client',
    'Partener',
    'Firmă',
    'Companie',
    'Nume',
    'Nume și prenume',
    'Customer name',
    'Company name',
    'Customer',
    'Company',
    'Name',
  ],
  firstName: ['Prenume', 'First name'],
  fiscalCode: [
    'CUI',
    'CIF',
    'Cod fiscal',
    'CUI/CIF',
    'CIF/CUI',
    'CUI/CNP',
    'CIF/CNP',
    'Cod unic de înregistrare',
    'Cod TVA',
    'Fiscal code',
    'Tax ID',
    'VAT number',
  ],
  regNumber: [
    'Nr. Reg. Com.',
    'Reg. Com.',
    'Registrul Comerțului',
    'Nr. Registrul Comerțului',
    'Nr. înmatriculare',
    'Registration number',
    'Reg number',
  ],
  street: ['Adresă', 'Stradă', 'Sediu', 'Address', 'Street'],
  city: ['Localitate', 'Localitatea', 'Oraș', 'City', 'Town'],
  county: ['Județ', 'Județul', 'Jud.', 'County'],
  vatPayer: ['Plătitor de TVA', 'Plătitor TVA', 'TVA', 'VAT payer'],
  iban: ['IBAN', 'Cont IBAN', 'Cod IBAN', 'Cont bancar', 'Cont bancă', 'Bank account'],
  email: ['E-mail', 'Adresă de e-mail', 'Adresă e-mail', 'Mail', 'E-mail address'],
};

type Column = keyof typeof headings;

/** Other programs keep a private person's CNP, or zeros, in place of the fiscal code. */
const PERSONAL_CODE = /^(\d{13}|0+)$/;

function addressIn({ cells, line }: TableRow<Column>): Address {
  const [street, city, region] = [cells.street, cells.city, cells.county].map(textIn);
  const isBucharest = /\b(bucuresti|bucharest|sector(ul)? ?[1-6])\b/.test(fold(region || city));
  const county = isBucharest ? 'B' : findCounty(region);
  if (county === null && region !== '') {
    throw cellError('imports.unknownCounty', region, line);
  }
  return {
    street,
    county,
    city: county === 'B' ? (findSector(`${city} ${region} ${street}`) ?? '') : city,
  };
}

function fiscalCodeIn({ cells }: TableRow<Column>): string {
  return codeIn(cells.fiscalCode).replace(PERSONAL_CODE, '');
}

/** Beside a company's name, a first name is its contact person's. */
function nameIn(row: TableRow<Column>): string {
  return fiscalCodeIn(row) === '' ? fullNameIn(row) : textIn(row.cells.name);
}

function customerIn(row: TableRow<Column>): CustomerDetails {
  const { cells, line } = row;
  const fiscalCode = fiscalCodeIn(row);
  return parseOrRefuse(customerSchema, {
    name: nameIn(row),
    fiscalCode,
    regNumber: textIn(cells.regNumber),
    address: addressIn(row),
    vatPayer: answerIn(cells.vatPayer, line) ?? /^ro/i.test(fiscalCode),
    iban: textIn(cells.iban),
    email: textIn(cells.email),
  });
}

/** Private persons may share a name, so their street tells them apart. */
function keyOf({ fiscalCode, name, address }: CustomerDetails): string {
  return fiscalCode ?? wordsOf(`${name} at ${address.street}`).join(' ');
}

export const customerList: List<Column, CustomerDetails> = {
  layout: { headings, needs: [['name'], ['fiscalCode', 'street', 'city', 'email']] },
  nameIn,
  readerOf: () => customerIn,
  summaryOf: customer => dotted(printedCodeOf(customer), formatAddress(customer.address)),
  keyOf,

  async storedKeys(companyId, customers, get) {
    const persons = customers.filter(({ fiscalCode }) => fiscalCode === null);
    const wanted = {
      fiscalCode: customers.flatMap(({ fiscalCode }) => fiscalCode ?? []),
      sortName: persons.map(person => listKeysOf(person).sortName),
    };
    const found = await Promise.all(
      Object.entries(wanted)
        .filter(([, values]) => values.length > 0)
        .map(([field, values]) => get(customersOf(companyId).where(field, 'in', values))),
    );
    return found.flatMap(recordsOf).map(keyOf);
  },

  store({ tx, company, now }, details) {
    const document = customersOf(company.id).doc();
    tx.create(document, newCustomer(document.id, details, now));
  },
};
