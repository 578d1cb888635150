import { textPdf } from '../../../dev/demo/textPdf';
import { call } from '../../../src/api/call';
import { invoiceSource } from '../../../src/api/invoices';
import { readRecord } from '../../../src/api/read';
import { recordPayment } from '../../../src/api/receipts';
import { archivePaper } from '../../../src/services/archivePaper';
import { send } from '../../../src/services/outbox/items';
import { purchaseDetails } from '../../support/books';
import { customerDetails, PRIVATE_PERSON } from '../../support/customers';
import { aDraftRecord } from '../../support/invoiceRecords';
import { invoiceRequest } from '../../support/invoices';

// A move gets the phone, and a turn that stays the same however often the move is retried. It
// leaves the turn's id in what it stores, and gives the records that later turns may work on.

function ask({ firebase, companyId }, { id }, area, action, details) {
  return call(firebase, area, action, { companyId, requestId: id, ...details });
}

function issue(phone, turn, details) {
  const { customerId, day } = turn;
  const request = invoiceRequest(null, { customerId, issueDate: day, notes: turn.id, ...details });
  return ask(phone, turn, 'invoices', 'issue', request);
}

/** Three of these fit an invoice, and a fourth does not. */
const collect =
  method =>
  async ({ firebase, companyId, userId }, { id, invoiceId, day }) => {
    const invoice = await readRecord(firebase, invoiceSource(companyId, invoiceId));
    const payment = { amount: 60_00, date: day, method, requestId: id, authorId: userId };
    await recordPayment(firebase, companyId, invoice, payment);
  };

const changing = (area, action, detailsOf) => async (phone, turn) => {
  await ask(phone, turn, area, action, detailsOf(turn));
};

const sending = (kind, payloadOf) => (phone, turn) =>
  send({ kind, payload: payloadOf(turn, phone) }, phone);

export const MOVES = {
  issue: async (phone, turn) => ({ invoiceId: (await issue(phone, turn)).id }),
  proforma: async (phone, turn) => ({
    proformaId: (await issue(phone, turn, { type: 'proforma' })).id,
  }),
  convert: changing('invoices', 'convert', turn => ({ invoiceId: turn.proformaId, series: 'GOR' })),
  storno: changing('invoices', 'storno', ({ id, invoiceId }) => ({
    invoiceId,
    quantities: ['0.25'],
    notes: id,
  })),
  draft: sending('draft', ({ id }, { userId }) => ({
    id,
    draft: aDraftRecord({ id, ownerId: userId }),
  })),

  collectCash: collect('cash'),
  collectByBank: collect('bank'),
  reverseReceipt: changing('receipts', 'reverse', ({ invoiceId }) => ({ invoiceId, slot: 1 })),

  async purchase(phone, turn) {
    const purchase = purchaseDetails({ date: turn.day, description: turn.id });
    const { id } = await ask(phone, turn, 'books', 'recordPurchase', {
      purchase,
      documentId: null,
    });
    return { purchaseId: id };
  },
  payPurchase: changing('books', 'payPurchase', ({ purchaseId, day }) => ({
    purchaseId,
    payment: { date: day, amount: 25_00, account: 'bank' },
  })),
  event: changing('books', 'recordEvent', ({ id, day }) => ({
    event: { kind: 'otherIncome', account: 'bank', amount: 10_00, date: day, note: id },
  })),
  customer: changing('customers', 'create', ({ id }) =>
    customerDetails({ ...PRIVATE_PERSON, name: id }),
  ),

  post: sending('feedChange', ({ id }) => ({
    type: 'post',
    postId: id,
    commentId: null,
    text: id,
    attachmentId: null,
  })),
  comment: sending('feedChange', ({ id, postId }) => ({
    type: 'comment',
    postId,
    commentId: id,
    text: id,
  })),
  upload: sending('upload', ({ id }, { device }) => ({
    id,
    name: id,
    file: device.addFile('contract.pdf', 'application/pdf', textPdf([`Contract nr. ${id}`])),
    category: null,
    isAttachment: false,
  })),
  async paper(phone, { id }) {
    const paper = { id, title: id, docType: 'other', employeeId: null, html: JSON.stringify };
    await archivePaper(phone, phone.companyId, paper);
  },
};
