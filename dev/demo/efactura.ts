import { recordsOf } from '../../functions/src/core/firestore';
import { writeInvoice } from '../../functions/src/efactura/ubl/writeInvoice';
import { invoicesOf } from '../../functions/src/invoices/records';
import type { Company } from '../../src/domain/companies/company';
import { addDays, type Day, earlierOf } from '../../src/domain/dates/days';
import { deadlineOf, goesToEfactura } from '../../src/domain/efactura/submission';
import { compose, numbered } from '../../src/domain/invoices/compose';
import type { InvoiceContent } from '../../src/domain/invoices/content';
import type { Line } from '../../src/domain/invoices/lines';
import { standardVatRate } from '../../src/domain/invoices/vat';
import type { Actor } from '../actors';
import { companyOf } from '../changes';
import type { Demo } from './cast';
import { inventedFiscalCode } from './invented';

const LEFT_TO_SUBMIT = 2;

const SUPPLIER = {
  name: 'Lacuri și Uleiuri Codlea SRL',
  fiscalCode: inventedFiscalCode(320),
  regNumber: 'J08/320/2016',
  address: { street: 'Str. Măgurii nr. 41', city: 'Codlea', county: 'BV' },
  bankAccounts: [{ iban: 'RO49AAAA1B31007593840000', bank: 'Banca de Probă' }],
} satisfies Partial<Company>;

const WARES: Omit<Line, 'vatRate' | 'zeroVatReason'>[] = [
  {
    description: 'Ulei pentru lemn, incolor',
    qty: '20',
    unit: 'LTR',
    unitPrice: '68.5',
    discountPercent: '5',
  },
  {
    description: 'Lac mat pe bază de apă',
    qty: '10',
    unit: 'LTR',
    unitPrice: '54',
    discountPercent: '0',
  },
  {
    description: 'Disc abraziv P180',
    qty: '100',
    unit: 'H87',
    unitPrice: '1.85',
    discountPercent: '0',
  },
];

/** The accountant uploads all that is waiting whenever the oldest invoice reaches its deadline. */
async function submitPastInvoices(accountant: Actor, today: Day): Promise<void> {
  const newestFirst = recordsOf(await invoicesOf(accountant.companyId).get());
  let waiting = newestFirst.filter(goesToEfactura).slice(LEFT_TO_SUBMIT).reverse();
  while (waiting.length > 0) {
    const day = earlierOf(deadlineOf(waiting[0]), today);
    const invoiceIds = waiting.filter(({ issueDate }) => issueDate <= day).map(({ id }) => id);
    await accountant.on(day).call('efactura', 'markSubmitted', { invoiceIds });
    waiting = waiting.slice(invoiceIds.length);
  }
}

async function receiveInvoice(accountant: Actor, issueDate: Day): Promise<void> {
  const buyer = await companyOf(accountant);
  const content: InvoiceContent = {
    type: 'fiscal',
    customerId: buyer.id,
    series: 'LUC',
    issueDate,
    dueDate: addDays(issueDate, 30),
    supplyDate: null,
    lines: WARES.map(ware => ({
      ...ware,
      vatRate: standardVatRate(issueDate),
      zeroVatReason: null,
    })),
    exemptionGround: '',
    notes: 'Livrare la atelier, conform comenzii 214.',
  };
  const unnumbered = compose(content, { ...buyer, ...SUPPLIER }, buyer);
  const { name, bytes } = writeInvoice(
    numbered(unnumbered, { number: 2291, issuedBy: '', issuedAt: 0 }),
  );
  await accountant.call('efactura', 'receive', {
    file: { name, base64: bytes.toString('base64') },
  });
}

export async function addEfactura({ workshop, shop, studio, today }: Demo): Promise<void> {
  await Promise.all(
    [workshop, shop, studio].map(({ accountant }) => submitPastInvoices(accountant, today)),
  );
  await receiveInvoice(workshop.accountant, addDays(today, -2));
}
