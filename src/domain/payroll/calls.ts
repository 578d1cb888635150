import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { monthSchema } from '../dates/schemas';
import { sortKeySchema } from '../hr/schemas';
import { idSchema } from '../identifiers/schemas';
import { positiveAmountSchema, unsignedAmountSchema } from '../money/schemas';
import { objectOf } from '../records/objectOf';
import { entrySchema } from './entry';
import { LEGAL_AMOUNTS, LEGAL_RATES } from './law';
import type { Payslip } from './payslip';

/** A larger company's papers come in several parts. */
export const PAYSLIPS_PER_PAPER = 500;

export const legalValuesSchema = z.object({
  ...objectOf(LEGAL_AMOUNTS, () => unsignedAmountSchema),
  ...objectOf(LEGAL_RATES, () => unsignedAmountSchema.max(50_00)),
  minimumWage: positiveAmountSchema,
});

const runQuery = companyQuery.extend({ month: monthSchema });
const runChange = companyChange.extend({ month: monthSchema });

export const payrollCalls = {
  calculate: { access: 'member', input: runChange, output: z.void() },
  confirmLaw: {
    access: 'accountant',
    input: runChange.extend({ law: legalValuesSchema }),
    output: z.void(),
  },
  saveEntry: {
    access: 'accountant',
    input: runChange.extend({ employeeId: idSchema, entry: entrySchema }),
    output: z.void(),
  },
  close: { access: 'accountant', input: runChange.extend({ revision: z.int() }), output: z.void() },
  reopen: { access: 'accountant', input: runChange, output: z.void() },
  payslips: {
    access: 'member',
    /** `after` is the sort key after which this part starts; empty for the first. */
    input: runQuery.extend({ after: sortKeySchema }),
    output: z.custom<Payslip[]>(),
  },
  netPaySpreadsheet: { access: 'member', input: runQuery, output: z.custom<{ base64: string }>() },
} satisfies CallGroup;
