import { AS_IF_TYPED } from '../../../components';
import { movedTo } from '../../../domain/invoices/compose';
import type { TypedInvoice } from '../../../domain/invoices/typedInvoice';
import { rateAfterMove } from '../../../domain/invoices/vat';
import type { InvoiceForm } from './types';

/** The due date keeps the payment term, and the standard rate of VAT follows the supply date. */
export function changeDates(
  { getValues, setValue }: InvoiceForm,
  changed: Partial<Pick<TypedInvoice, 'issueDate' | 'supplyDate'>>,
): void {
  const before = { ...getValues() };
  const { issueDate, supplyDate } = { ...before, ...changed };
  setValue('issueDate', issueDate, AS_IF_TYPED);
  setValue('dueDate', movedTo(issueDate, before).dueDate, AS_IF_TYPED);
  setValue('supplyDate', supplyDate, AS_IF_TYPED);

  before.lines.forEach(({ vatRate }, index) => {
    const rate = rateAfterMove(
      vatRate,
      before.supplyDate ?? before.issueDate,
      supplyDate ?? issueDate,
    );
    if (rate !== vatRate) {
      setValue(`lines.${index}.vatRate`, rate);
    }
  });
}
