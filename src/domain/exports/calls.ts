import { z } from 'zod';
import { type CallGroup, companyQuery } from '../calls/definition';
import { monthSchema } from '../dates/schemas';
import type { StoredFile } from '../documents/files';
import { idSchema } from '../identifiers/schemas';
import type { Totals } from '../invoices/totals';

export interface MonthExport {
  file: StoredFile;
  sales: Totals;
  purchases: Totals;
  /** How many rows of the journals are missing from SAGA's files. */
  byHandCount: number;
}

/** The last record that a part holds. */
const bookmarkSchema = z.object({
  part: z.int().min(1).max(100_000),
  collection: idSchema,
  id: z.string().regex(/^[^/]{1,1500}$/),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

interface ExportPart {
  file: StoredFile;
  /** Null on the last part. */
  bookmark: Bookmark | null;
}

export const exportsCalls = {
  month: {
    access: 'member',
    input: companyQuery.extend({ month: monthSchema }),
    output: z.custom<MonthExport>(),
  },
  nextPart: {
    access: 'member',
    input: companyQuery.extend({ after: bookmarkSchema.nullable() }),
    output: z.custom<ExportPart>(),
  },
} satisfies CallGroup;
