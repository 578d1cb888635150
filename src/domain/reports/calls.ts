import { z } from 'zod';
import { type CallGroup, companyChange } from '../calls/definition';
import { layoutSchema } from './layout';

export const reportsCalls = {
  saveLayout: {
    access: 'member',
    input: companyChange.extend({ layout: layoutSchema }),
    output: z.void(),
  },
} satisfies CallGroup;
