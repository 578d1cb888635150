import type { CompanyDocument } from '../../../src/domain/documents/document';
import { goesToEfactura } from '../../../src/domain/efactura/submission';
import { AppError } from '../../../src/domain/errors/AppError';
import { isEnteredByHand } from '../../../src/domain/exports/journal';
import { moneyOut, purchaseJournal } from '../../../src/domain/exports/purchases';
import { moneyIn, salesJournal } from '../../../src/domain/exports/sales';
import type { Invoice } from '../../../src/domain/invoices/invoice';
import { totalOf } from '../../../src/domain/invoices/totals';
import { sumOf } from '../../../src/domain/money/bani';
import type { Handler } from '../core/context';
import { readFile } from '../documents/media/readFile';
import { writeInvoice } from '../efactura/ubl/writeInvoice';
import { type Folder, MAX_BYTES, nameInArchive, storeArchive, zip } from './archive';
import { purchasesSheet, salesSheet } from './journalSheet';
import { monthTooLarge, readMonth } from './monthRecords';
import { sagaFolder } from './saga';

function issuedFolder(invoices: Invoice[]): Folder {
  const files = invoices.filter(goesToEfactura).map(writeInvoice);
  return Object.fromEntries(files.map(({ name, bytes }) => [`e-Factura/emise/${name}`, bytes]));
}

async function receivedFolder(companyId: string, documents: CompanyDocument[]): Promise<Folder> {
  if (sumOf(documents, document => document.sizeBytes) > MAX_BYTES) {
    throw monthTooLarge();
  }
  const files = documents.map(async document => [
    `e-Factura/primite/${nameInArchive(document)}`,
    (await readFile(companyId, document.fileId)).bytes,
  ]);
  return Object.fromEntries(await Promise.all(files));
}

export const exportMonth: Handler<'exports', 'month'> = async ({ month }, context) => {
  const { company } = context;
  const { issued, collected, events, overpaid, bought, paid } = await readMonth(month, company.id);
  const rows = {
    sales: salesJournal(month, issued, events),
    purchases: purchaseJournal(month, bought),
    receipts: moneyIn(month, collected, events, overpaid),
    payments: moneyOut(month, paid),
  };
  if (Object.values(rows).every(each => each.length === 0)) {
    throw new AppError('exports.emptyMonth');
  }

  const received = bought.flatMap(({ purchase, efactura }) =>
    efactura && !purchase.reversal ? efactura : [],
  );
  const archive = zip({
    [`jurnal-vanzari-${month}.xlsx`]: await salesSheet(rows.sales),
    [`jurnal-cumparari-${month}.xlsx`]: await purchasesSheet(rows.purchases),
    ...sagaFolder(company, month, rows),
    ...issuedFolder(issued),
    ...(await receivedFolder(company.id, received)),
  });
  if (archive.length > MAX_BYTES) {
    throw monthTooLarge();
  }
  return {
    file: await storeArchive(context, month, archive),
    sales: totalOf(rows.sales.flatMap(row => row.lines)),
    purchases: totalOf(rows.purchases.flatMap(row => row.lines)),
    byHandCount: [...rows.sales, ...rows.purchases].filter(isEnteredByHand).length,
  };
};
