import { z } from 'zod';
import { type CallGroup, companyChange } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { type Customer, customerSchema } from './customer';

const customerChange = companyChange.extend({ customerId: idSchema });

export const customersCalls = {
  create: {
    access: 'member',
    input: customerSchema.safeExtend(companyChange.shape),
    output: z.custom<Customer>(),
  },
  update: {
    access: 'member',
    input: customerSchema.safeExtend(customerChange.shape),
    output: z.void(),
  },
  archive: { access: 'member', input: customerChange, output: z.void() },
  restore: { access: 'member', input: customerChange, output: z.void() },
  remove: { access: 'member', input: customerChange, output: z.void() },
} satisfies CallGroup;
