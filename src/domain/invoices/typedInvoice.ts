import { z } from 'zod';
import type { Company } from '../companies/company';
import { addDays, type Day } from '../dates/days';
import { movedTo } from './compose';
import { checkDates, checkZeroVat, contentSchema, type InvoiceContent } from './content';
import type { Invoice } from './invoice';
import { linesOf } from './lines';
import { blankLine, lineAsTyped, typedLineSchema } from './typedLine';
import { rateAfterMove, standardVatRate } from './vat';

const typedSchema = contentSchema
  .extend({ lines: linesOf(typedLineSchema), customerName: z.string() })
  .superRefine(checkDates);

/** An invoice as the form holds it. The customer's name is for the list of drafts. */
export type TypedInvoice = z.input<typeof typedSchema>;

export function typedInvoiceSchema(
  sellerPaysVat: boolean,
): z.ZodType<InvoiceContent, TypedInvoice> {
  return sellerPaysVat ? typedSchema.superRefine(checkZeroVat) : typedSchema;
}

export function blankInvoice(company: Company, today: Day, customerId = ''): TypedInvoice {
  return {
    type: 'fiscal',
    customerId,
    customerName: '',
    series: '',
    issueDate: today,
    dueDate: addDays(today, company.paymentTermDays),
    supplyDate: null,
    lines: [blankLine(standardVatRate(today))],
    exemptionGround: '',
    notes: '',
  };
}

/** The same sale, made today. */
export function duplicateOf(invoice: Invoice, today: Day): TypedInvoice {
  const suppliedOn = invoice.supplyDate ?? invoice.issueDate;
  const lines = invoice.lines.map(line =>
    lineAsTyped({ ...line, vatRate: rateAfterMove(line.vatRate, suppliedOn, today) }),
  );
  const { type, customerId, buyer, series, exemptionGround, notes } = invoice;
  return {
    ...movedTo(today, invoice),
    type,
    customerId,
    customerName: buyer.name,
    series,
    supplyDate: null,
    lines,
    exemptionGround,
    notes,
  };
}
