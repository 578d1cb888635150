import { bookSlot } from '../../functions/src/receipts/book';
import { DEFAULT_LAYOUT } from '../../src/domain/reports/layout';
import { csvStatement } from './bankFiles';
import { aBookEvent, aPurchase, payPurchase } from './books';
import { aCustomer } from './customers';
import { aDocument } from './documents';
import { receive } from './efactura';
import { commentAs, mention, postAs, reactAs } from './feed';
import { aCodeFrom } from './firms';
import { anEmployee, markDays } from './hr';
import { anInvoice, aProforma, aStorno, pay } from './invoices';
import { aClosedRun, anOpenRun } from './payroll';
import { anAccountantAndClient } from './people';
import { aStatement, bookSure } from './statements';
import { anArchivedPaper } from './templates';

export const FULL_COMPANY_DAY = '2026-03-10';

async function addSales(client) {
  const customer = await aCustomer(client);
  const invoice = await anInvoice(client, { draftId: 'issued' });
  await pay(client, invoice, { amount: 19_00, method: 'cash' });
  await bookSlot(client.companyId, `${invoice.id}-1`, client.now());
  const storno = await aStorno(client, invoice, ['1']);
  const proforma = await aProforma(client);
  return { customerId: [customer.id], invoiceId: [invoice.id, storno.id, proforma.id] };
}

async function addBooks(client) {
  const purchase = await aPurchase(client);
  await payPurchase(client, purchase, 20_00);
  const event = await aBookEvent(client, 'fundingIn', 9000_00);
  const rows = [
    ['2026-03-02', 70, 'Incasare'],
    ['2026-03-03', -15, 'Comision administrare cont'],
  ];
  const statement = await bookSure(client, await aStatement(client, csvStatement(rows)));
  await client.call('reports', 'saveLayout', { layout: DEFAULT_LAYOUT });
  return {
    purchaseId: [purchase.id],
    eventId: [event.id],
    statementId: [statement.id],
    revision: [statement.revision],
  };
}

async function addStaff(accountant) {
  const employee = await anEmployee(accountant);
  await markDays(accountant, employee, 'V', '2026-02-09', '2026-02-10');
  await aClosedRun(accountant, '2026-01');
  await anOpenRun(accountant, '2026-02');
  const values = [{ key: 'company.representative', text: 'Ana Pop' }];
  const paper = await anArchivedPaper(accountant, { employeeId: employee.id, values });
  return { employeeId: [employee.id], paperId: [paper.id] };
}

async function addDocuments(client) {
  const contract = await aDocument(client, { name: 'Contract de chirie', text: 'Hala din Brașov' });
  const { documentId } = await receive(client);
  return { documentId: [contract.id, documentId], fileId: [contract.fileId, documentId] };
}

async function addConversation(client, accountant) {
  const postId = await postAs(accountant, `${mention(client)} lipsește un bon`);
  const commentId = await commentAs(client, postId, 'Îl trimit azi');
  await reactAs(client, postId, 'done');
  return { postId: [postId], commentId: [commentId] };
}

/** A company with a little of everything. `ids` lists its records by the field that names them. */
export async function aFullCompany() {
  const people = await anAccountantAndClient();
  const accountant = people.accountant.on(FULL_COMPANY_DAY);
  const client = people.client.on(FULL_COMPANY_DAY);
  const ids = {
    ...(await addSales(client)),
    ...(await addBooks(client)),
    ...(await addStaff(accountant)),
    ...(await addDocuments(client)),
    ...(await addConversation(client, accountant)),
    code: [await aCodeFrom(accountant)],
  };
  return { accountant, client, ids };
}
