import { z } from 'zod';
import { type CallGroup, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { type Company, companyIdentitySchema } from './company';

/** Someone who can open a company. Records name people by id, and get the name from here. */
export interface Person {
  id: string;
  displayName: string;
  isAccountant: boolean;
}

export const companiesCalls = {
  create: {
    access: 'user',
    input: companyIdentitySchema.extend({ requestId: idSchema }),
    output: z.custom<Company>(),
  },
  people: { access: 'member', input: companyQuery, output: z.custom<Person[]>() },
} satisfies CallGroup;
