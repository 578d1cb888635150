import { z } from 'zod';
import type { CallGroup } from '../calls/definition';
import { invoiceChange } from '../invoices/calls';
import { paymentSchema } from './paymentSchema';

// A payment is not a call: the phone writes it into the invoice's next slot.
export const receiptsCalls = {
  refund: { access: 'member', input: invoiceChange.extend(paymentSchema.shape), output: z.void() },
  reverse: {
    access: 'member',
    input: invoiceChange.extend({ slot: z.int().min(1) }),
    output: z.void(),
  },
} satisfies CallGroup;
