import type { z } from 'zod';
import type { Company } from '../companies/company';
import { addDays, type Day } from '../dates/days';
import { movedTo } from './compose';
import { checkDates, checkZeroVat, contentSchema, type InvoiceContent } from './content';
import type { Invoice } from './invoice';
import { linesOf } from './lines';
import { blankLine, lineAsTyped, typedLineSchema } from './typedLine';
import { standardVatRate } from './vat';

const typedSchema = contentSchema
  .extend({ lines: linesOf(typedLineSchema) })
  .superRefine(checkDates);

/** An invoice as the form holds it. */
export type TypedInvoice = z.input<typeof typedSchema>;

export function typedInvoiceSchema(
  sellerPaysVat: boolean,
): z.ZodType<InvoiceContent, TypedInvoice> {
  return sellerPaysVat ? typedSchema.superRefine(checkZeroVat) : typedSchema;
}

export function blankInvoice(company: Company, series: string, today: Day): TypedInvoice {
  return {
    type: 'fiscal',
    customerId: '',
    series,
    issueDate: today,
    dueDate: addDays(today, company.paymentTermDays),
    supplyDate: null,
    lines: [blankLine(standardVatRate(today))],
    exemptionGround: '',
    notes: '',
  };
}

/** The form's fields of a record that has more. */
export function typedFieldsOf(record: TypedInvoice): TypedInvoice {
  const {
    type,
    customerId,
    series,
    issueDate,
    dueDate,
    supplyDate,
    lines,
    exemptionGround,
    notes,
  } = record;
  return {
    type,
    customerId,
    series,
    issueDate,
    dueDate,
    supplyDate,
    lines,
    exemptionGround,
    notes,
  };
}

/** The same sale made today: a line at the standard rate of its time takes today's. */
export function duplicateOf(invoice: Invoice, today: Day): TypedInvoice {
  const standardThen = standardVatRate(invoice.supplyDate ?? invoice.issueDate);
  const lines = invoice.lines.map(line =>
    lineAsTyped(
      line.vatRate === standardThen ? { ...line, vatRate: standardVatRate(today) } : line,
    ),
  );
  return { ...typedFieldsOf(invoice), ...movedTo(today, invoice), supplyDate: null, lines };
}
