import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { type SentFile, sentFileSchema } from '../imports/sentFile';
import type { ReceivedInvoice } from './received';

export const MAX_MARKED_AT_ONCE = 100;

/** What became of a supplier's file. */
export interface Arrival {
  /** `booked`: the file is new, but its purchase was already in the books. */
  outcome: 'added' | 'duplicate' | 'booked';
  documentId: string;
  name: string;
}

export const efacturaCalls = {
  xml: {
    access: 'member',
    input: companyQuery.extend({ invoiceId: idSchema }),
    output: z.custom<SentFile>(),
  },
  markSubmitted: {
    access: 'member',
    input: companyChange.extend({ invoiceIds: z.array(idSchema).min(1).max(MAX_MARKED_AT_ONCE) }),
    output: z.void(),
  },
  unmarkSubmitted: {
    access: 'member',
    input: companyChange.extend({ invoiceId: idSchema }),
    output: z.void(),
  },
  receive: {
    access: 'member',
    input: companyChange.extend({ file: sentFileSchema }),
    output: z.custom<Arrival>(),
  },
  read: {
    access: 'member',
    input: companyQuery.extend({ fileId: idSchema }),
    output: z.custom<ReceivedInvoice>(),
  },
} satisfies CallGroup;
