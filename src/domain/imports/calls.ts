import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { LISTS, type PreviewRow } from './list';
import { sentFileSchema } from './sentFile';

const addList = {
  access: 'member',
  input: companyChange.extend({ file: sentFileSchema }),
  output: z.custom<{ added: number }>(),
} as const;

export const importsCalls = {
  preview: {
    access: 'member',
    input: companyQuery.extend({ list: z.enum(LISTS), file: sentFileSchema }),
    output: z.custom<PreviewRow[]>(),
  },
  customers: addList,
  employees: addList,
} satisfies CallGroup;
