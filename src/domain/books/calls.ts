import { z } from 'zod';
import { type CallGroup, companyChange } from '../calls/definition';
import { daySchema } from '../dates/schemas';
import { idSchema } from '../identifiers/schemas';
import { eventSchema } from './event';
import { paymentSchema, purchaseSchema } from './purchaseSchemas';
import { reasonSchema } from './trail';

const created = z.custom<{ id: string }>();
const reversal = companyChange.extend(reasonSchema.shape);

export const booksCalls = {
  recordPurchase: {
    access: 'member',
    input: companyChange.extend({ purchase: purchaseSchema, documentId: idSchema.nullable() }),
    output: created,
  },
  payPurchase: {
    access: 'member',
    input: companyChange.extend({ purchaseId: idSchema, payment: paymentSchema }),
    output: z.void(),
  },
  reversePayment: {
    access: 'member',
    input: reversal.extend({ purchaseId: idSchema, paymentNumber: z.int() }),
    output: z.void(),
  },
  reversePurchase: {
    access: 'member',
    input: reversal.extend({ purchaseId: idSchema }),
    output: z.void(),
  },
  recordEvent: {
    access: 'member',
    input: companyChange.extend({ event: eventSchema }),
    output: created,
  },
  reverseEvent: {
    access: 'member',
    input: reversal.extend({ eventId: idSchema }),
    output: z.void(),
  },
  lock: {
    access: 'accountant',
    input: companyChange.extend({ through: daySchema.nullable() }),
    output: z.void(),
  },
} satisfies CallGroup;
