import { mentionOf } from '../../../src/domain/invoices/invoice';
import { isValidFiscalCode } from '../../../src/domain/identifiers/fiscalCode';
import {
  checkTotals,
  isFlagged,
  type Verification,
} from '../../../src/domain/invoices/verification';
import type { Party } from '../../../src/domain/parties/party';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { companyRegister } from '../register/bundled';
import { readHoldersOf } from './numbering';
import { readInvoice, updateInvoice } from './records';

async function checkBuyer({ fiscalCode }: Party): Promise<Verification['customer']> {
  if (fiscalCode === null) {
    return 'private';
  }
  if (!isValidFiscalCode(fiscalCode)) {
    return 'invalidCode';
  }
  const { entry } = await companyRegister.lookUp(fiscalCode);
  return entry?.status ?? 'unknown';
}

export const verify: Handler<'invoices', 'verify'> = (input, context) =>
  once(input, context, async change => {
    const invoice = await readInvoice(change, input.invoiceId);
    const holders = await readHoldersOf(change, invoice);
    const reply: Verification = {
      customer: await checkBuyer(invoice.buyer),
      totals: checkTotals(invoice),
      number: holders.length > 1 ? 'duplicate' : 'unique',
    };
    const verifiedAt = Object.values(reply).some(isFlagged) ? null : change.now;
    updateInvoice(change, invoice, { ...invoice, verifiedAt });
    return { ...mentionOf(invoice), reply };
  });
