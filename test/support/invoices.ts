import { receiveAs } from '../../dev/payments';
import { customersOf } from '../../functions/src/customers/records';
import { invoicesOf } from '../../functions/src/invoices/records';
import { receiptsOf } from '../../functions/src/receipts/records';
import { dayInBucharest } from '../../src/domain/dates/bucharest';
import { addDays } from '../../src/domain/dates/days';
import { aCustomer } from './customers';
import { aLine } from './invoiceRecords';

/** What the form sends: 2 × 100.00 at 19%, dated the actor's today and due in 15 days. */
export function invoiceRequest(actor, details = {}) {
  const issueDate = details.issueDate ?? dayInBucharest(actor.now());
  return {
    type: 'fiscal',
    series: details.type === 'proforma' ? 'PRO' : 'GOR',
    issueDate,
    dueDate: addDays(issueDate, 15),
    supplyDate: null,
    lines: [aLine()],
    exemptionGround: '',
    notes: '',
    draftId: null,
    ...details,
  };
}

/** The invoice as it is stored now. */
export async function reread(actor, { id }) {
  return (await invoicesOf(actor.companyId).doc(id).get()).data();
}

async function anyCustomerId(actor) {
  const [first] = (await customersOf(actor.companyId).limit(1).get()).docs;
  return (first ?? (await aCustomer(actor))).id;
}

/** An issued invoice of 238.00. Unless `customerId` is given, it goes to any customer, or a new one. */
export async function anInvoice(actor, details = {}) {
  const customerId = details.customerId ?? (await anyCustomerId(actor));
  const request = invoiceRequest(actor, { ...details, customerId });
  return reread(actor, await actor.call('invoices', 'issue', request));
}

export function aProforma(actor, details = {}) {
  return anInvoice(actor, { ...details, type: 'proforma' });
}

/** Takes back the whole invoice, or the given quantity of each line. */
export async function aStorno(actor, invoice, quantities = invoice.lines.map(line => line.qty)) {
  const request = { invoiceId: invoice.id, quantities, notes: '' };
  return reread(actor, await actor.call('invoices', 'storno', request));
}

/** Records and books a payment, by bank and of the whole balance unless told. Returns the invoice. */
export async function pay(actor, invoice, details = {}) {
  const date = dayInBucharest(actor.now());
  await receiveAs(actor, invoice.id, { amount: invoice.balance, method: 'bank', date, ...details });
  return reread(actor, invoice);
}

export async function slotsOf(actor, invoice) {
  const { docs } = await receiptsOf(actor.companyId).where('invoiceId', '==', invoice.id).get();
  return docs.map(document => document.data()).sort((a, b) => a.slot - b.slot);
}
