import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { sentFileSchema } from '../imports/sentFile';
import type { Bani } from '../money/bani';
import { matchSchema } from './match';
import { MAX_STATEMENT_ROWS } from './statement';

const statementChange = companyChange.extend({ statementId: idSchema });
const rowIndex = z.int().min(0).max(MAX_STATEMENT_ROWS);

/** That of the statement which the user was looking at. */
const revision = z.int();

export const statementsCalls = {
  add: {
    access: 'member',
    input: companyChange.extend({ file: sentFileSchema }),
    /** A file with no new row leads to the statement that has its rows. */
    output: z.custom<{ id: string; isNew: boolean }>(),
  },
  /** Brings the proposals up to date, and gives the books' bank balance on the closing day. */
  review: {
    access: 'member',
    input: companyQuery.extend({ statementId: idSchema }),
    output: z.custom<{ bookBalance: Bani }>(),
  },
  /** Books the next few sure rows. The caller repeats it until none is left. */
  bookSure: {
    access: 'member',
    input: statementChange.extend({ revision }),
    output: z.custom<{ left: number }>(),
  },
  bookRow: {
    access: 'member',
    input: statementChange.extend({ revision, rowIndex, match: matchSchema }),
    output: z.void(),
  },
  reopenRow: { access: 'member', input: statementChange.extend({ rowIndex }), output: z.void() },
  remove: { access: 'member', input: statementChange, output: z.void() },
} satisfies CallGroup;
