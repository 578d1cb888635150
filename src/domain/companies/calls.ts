import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { idSchema } from '../identifiers/schemas';
import { type Company, companyIdentitySchema } from './company';
import { MAX_NAMES_AT_ONCE } from './limits';
import { companySettingsSchema, seriesSettingsSchema } from './settings';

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
  /** By user id. It leaves out deleted accounts, and anyone who never had a part in the company. */
  names: {
    access: 'member',
    input: companyQuery.extend({ userIds: z.array(idSchema).max(MAX_NAMES_AT_ONCE) }),
    output: z.custom<Record<string, string>>(),
  },
  update: {
    access: 'member',
    input: companyChange.extend(companySettingsSchema.shape),
    output: z.void(),
  },
  saveSeries: {
    access: 'member',
    input: companyChange.extend({ ...seriesSettingsSchema.shape, replaces: idSchema.nullable() }),
    output: z.void(),
  },
  removeSeries: {
    access: 'member',
    input: companyChange.extend({ name: idSchema }),
    output: z.void(),
  },
} satisfies CallGroup;
