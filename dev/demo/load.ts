import { dayInBucharest } from '../../src/domain/dates/bucharest';
import { addMonths, firstDayOf, monthOf } from '../../src/domain/dates/months';
import { addBooks } from './books';
import { createCast } from './cast';
import { addCustomers } from './customers';
import { addDocuments } from './documents';
import { addEfactura } from './efactura';
import { addFeed } from './feed';
import { addHr } from './hr';
import { addInvoices } from './invoices';
import { addPayroll } from './payroll';
import { addReceipts } from './receipts';
import { addStatements } from './statements';
import { addTemplates } from './templates';

/** In the order that they depend on each other. */
const STEPS = [
  addCustomers,
  addInvoices,
  addReceipts,
  addBooks,
  addHr,
  addPayroll,
  addTemplates,
  addDocuments,
  addStatements,
  addEfactura,
  addFeed,
];

/** Plays a year of the demo firm's work through the server's own handlers. */
export async function loadDemo(): Promise<void> {
  const today = dayInBucharest(Date.now());
  const demo = await createCast(firstDayOf(addMonths(monthOf(today), -12)), today);
  for (const step of STEPS) {
    await step(demo);
  }
}
