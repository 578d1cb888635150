import { z } from 'zod';
import { type CallGroup, companyChange } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { checkDates, contentSchema } from './content';
import type { Invoice } from './invoice';
import { linesOf, quantitySchema } from './lines';
import { openingSchema } from './opening';
import type { Verification } from './verification';

export type Issued = Pick<Invoice, 'id' | 'fullNumber'>;

const issued = z.custom<Issued>();

export const invoiceChange = companyChange.extend({ invoiceId: idSchema });

export const invoicesCalls = {
  issue: {
    access: 'member',
    input: companyChange
      .extend({ ...contentSchema.shape, draftId: idSchema.nullable() })
      .superRefine(checkDates),
    output: issued,
  },
  addOpening: {
    access: 'member',
    input: companyChange.extend(openingSchema.shape).superRefine(checkDates),
    output: issued,
  },
  convert: { access: 'member', input: invoiceChange.extend({ series: idSchema }), output: issued },
  storno: {
    access: 'member',
    input: invoiceChange.extend({
      quantities: linesOf(quantitySchema),
      notes: contentSchema.shape.notes,
    }),
    output: issued,
  },
  cancel: { access: 'member', input: invoiceChange, output: z.void() },
  markSent: { access: 'member', input: invoiceChange, output: z.void() },
  verify: { access: 'member', input: invoiceChange, output: z.custom<Verification>() },
} satisfies CallGroup;
