import { searchable, snippetOf } from '../../../functions/src/documents/search/words';
import { readReceived } from '../../../functions/src/efactura/readReceived';
import { amountReader } from '../../../functions/src/files/table/amounts';
import { dayReader } from '../../../functions/src/files/table/days';
import { customerList } from '../../../functions/src/imports/customers';
import { employeeList } from '../../../functions/src/imports/employees';
import { readList } from '../../../functions/src/imports/readList';
import { readBankFile } from '../../../functions/src/statements/reading/readBankFile';
import { checkFile } from '../../../src/domain/documents/checkFile';
import { parseOrRefuse } from '../../../src/domain/errors/validation';
import { passagesOf, suggestedFor, withIds } from '../../../src/domain/feed/mentions';
import { codeSchema } from '../../../src/domain/firms/code';
import { birthDateOf, cnpSchema } from '../../../src/domain/identifiers/cnp';
import { fiscalCodeSchema } from '../../../src/domain/identifiers/schemas';
import { typedLineSchema } from '../../../src/domain/invoices/typedLine';
import { parseAmount } from '../../../src/domain/money/bani';
import { html } from '../../../src/domain/papers/html';
import { bodyToStore, renderBody } from '../../../src/domain/templates/body';
import { inventedCnp } from '../../../dev/demo/inventedCnp';
import { SUPPLIER_CODE, supplierXml } from '../../support/efactura';
import { invoice, suggestFor, tillReceipt } from '../documents/papers';
import {
  BANK_TABLES,
  CAMT,
  CUSTOMERS,
  EMPLOYEES,
  MT940,
  TEMPLATE,
  UPLOADS,
} from '../../support/validFiles';

const PEOPLE = [
  { id: 'ana', displayName: 'Ana Pop' },
  { id: 'stefan', displayName: 'Ștefan Ene' },
];

const readBankText = text => readBankFile(Buffer.from(text));
const readerOf = schema => text => parseOrRefuse(schema, text);

/** What is read, some valid texts of that kind, and the way in to its parser. */
export const PARSERS = [
  ['a typed amount', ['1.234,56 lei', '-1 234.5'], text => ({ amount: parseAmount(text) })],
  ['a typed quantity', ['1,250', '2 000'], readerOf(typedLineSchema.shape.qty)],
  ['a fiscal code', [`RO ${SUPPLIER_CODE}`], readerOf(fiscalCodeSchema)],
  ['an invitation code', ['Codul: 7K2M-9QXD-4HTB'], readerOf(codeSchema)],
  [
    'a CNP',
    [inventedCnp('female', '1990-02-28')],
    text => ({ date: birthDateOf(parseOrRefuse(cnpSchema, text)) }),
  ],
  [
    'a cell’s amount',
    ['(1,250.00) RON', '12,50-'],
    text => ({ amount: amountReader([text])(text, 1) }),
  ],
  [
    'a cell’s date',
    ['28.02.2026', '2026-02-28 10:00', '3 martie 26', 'Mar 3, 2026', '46083'],
    text => ({ date: dayReader([text])(text, 1) }),
  ],
  ['a bank’s table', BANK_TABLES, readBankText],
  ['an MT940 statement', [MT940], readBankText],
  ['a CAMT.053 statement', [CAMT], readBankText],
  ['a list of customers', [CUSTOMERS], text => readList(Buffer.from(text), customerList)],
  ['a list of employees', [EMPLOYEES], text => readList(Buffer.from(text), employeeList)],
  [
    'an e-Factura',
    [supplierXml(), supplierXml({ root: 'CreditNote', currency: 'EUR' })],
    text => readReceived(Buffer.from(text)),
  ],
  ['a template', [TEMPLATE], text => renderBody(bodyToStore(text), key => html`${key}`)],
  [
    'a post with mentions',
    ['@Ana Pop și @stefan, scrieți-i lui <@dan> la dan@raboj.test @An'],
    text => [passagesOf(withIds(text, PEOPLE)), suggestedFor(text, PEOPLE)],
  ],
  [
    'a scanned paper',
    [invoice().join('\n'), tillReceipt().join('\n')],
    text => ['file', 'figures', 'prose'].map(source => suggestFor([text], source)),
  ],
  [
    'a text to search',
    ['Chiria din Brașov este de 3.200,00 lei, din 01.03.2026.'],
    text => [searchable(text), snippetOf(text, 'brasov 3.200')],
  ],
  ['an upload', UPLOADS, checkFile],
];
