import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { daySchema } from '../dates/schemas';
import { idSchema } from '../identifiers/schemas';
import { requiredText } from '../text/schemas';
import type { GeneratedDocument, RegisterEntry } from './archive';
import { DOC_TYPES } from './docTypes';
import { INCOME_PERIODS } from './incomeFacts';
import { MAX_KEY_LENGTH, MAX_PLACEHOLDERS, MAX_TITLE_LENGTH, MAX_VALUE_LENGTH } from './limits';
import type { Facts } from './placeholders';

const filledValue = z.object({
  key: requiredText(MAX_KEY_LENGTH),
  text: requiredText(MAX_VALUE_LENGTH),
});

export type FilledValue = z.infer<typeof filledValue>;

export const templatesCalls = {
  facts: {
    access: 'member',
    input: companyQuery.extend({
      employeeId: idSchema.nullable(),
      incomePeriod: z.enum(INCOME_PERIODS).nullable(),
      /** Asked for only by a paper that states them, since it reads each month of the contract. */
      withAbsences: z.boolean(),
    }),
    output: z.custom<Facts>(),
  },
  /** Reserves nothing, so a paper that is never archived leaves no gap in the register. */
  nextEntry: {
    access: 'member',
    input: companyQuery.extend({ paperId: idSchema }),
    output: z.custom<{ entry: RegisterEntry; archived: GeneratedDocument | null }>(),
  },
  /** The request's id becomes the paper's. */
  archive: {
    access: 'member',
    input: companyChange.extend({
      /** As printed in the file. */
      entry: z.object({ number: z.int().positive(), date: daySchema }),
      fileId: idSchema,
      title: requiredText(MAX_TITLE_LENGTH),
      docType: z.enum(DOC_TYPES),
      templateId: idSchema.nullable(),
      employeeId: idSchema.nullable(),
      values: z.array(filledValue).max(MAX_PLACEHOLDERS),
    }),
    output: z.custom<GeneratedDocument>(),
  },
} satisfies CallGroup;
