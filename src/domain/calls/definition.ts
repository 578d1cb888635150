import { z } from 'zod';
import { idSchema } from '../identifiers/schemas';

/**
 * Who may make a call: anyone signed in, anyone who can open the input's company, or its
 * accountant (its owner, when it has no firm).
 */
export type Access = 'user' | 'member' | 'accountant';

interface CallDefinition {
  access: Access;
  input: z.ZodType;
  /** Gives the reply its type; replies are not parsed. */
  output: z.ZodType;
}

export type CallGroup = Record<string, CallDefinition>;

/** The input of a call that reads a company's records. */
export const companyQuery = z.object({ companyId: idSchema });

/** The input of a call that changes them. A repeat of the same `requestId` changes nothing. */
export const companyChange = companyQuery.extend({ requestId: idSchema });
