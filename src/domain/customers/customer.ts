import type { z } from 'zod';
import type { Instant } from '../dates/days';
import { message } from '../errors/validation';
import { normaliseFiscalCode } from '../identifiers/fiscalCode';
import { emailSchema, ibanSchema } from '../identifiers/schemas';
import type { Bani } from '../money/bani';
import { townOf } from '../parties/address';
import { partySchema } from '../parties/party';
import { wordsOf } from '../text/fold';
import { blankOr } from '../text/schemas';
import { type SearchKeys, searchKeysOf, searchTermsOf } from '../text/searchKeys';

export const customerSchema = partySchema
  .extend({ iban: blankOr(ibanSchema), email: blankOr(emailSchema) })
  .refine(({ fiscalCode, vatPayer }) => fiscalCode !== null || !vatPayer, {
    path: ['fiscalCode'],
    error: message('customers.vatPayerNeedsCode'),
  });

/** What the user says of a customer. */
export type CustomerDetails = z.infer<typeof customerSchema>;

interface ListKeys {
  sortName: string;
  searchKeys: SearchKeys;
}

export interface Customer extends CustomerDetails, ListKeys {
  id: string;
  archived: boolean;
  /** The sum of their statement: what they owe, or below zero what is owed to them. */
  balance: Bani;
  createdAt: Instant;
}

export function listKeysOf({ name, fiscalCode, address }: CustomerDetails): ListKeys {
  return {
    sortName: wordsOf(name).join(' '),
    // Without its points too, so that `srl` finds `S.R.L.`
    searchKeys: searchKeysOf(name, name.replace(/\./g, ''), fiscalCode ?? '', townOf(address)),
  };
}

export function newCustomer(id: string, details: CustomerDetails, now: Instant): Customer {
  return { ...details, ...listKeysOf(details), id, archived: false, balance: 0, createdAt: now };
}

/** A fiscal code is one word, however it was typed. */
export function searchTextOf(typed: string): string {
  const code = normaliseFiscalCode(typed);
  return /^\d+$/.test(code) ? code : typed;
}

/** The server's search, for customers that are already on the phone. */
export function customersMatching(customers: Customer[], typed: string): Customer[] {
  const terms = searchTermsOf(searchTextOf(typed));
  return customers.filter(({ searchKeys }) => terms.every(term => searchKeys[term] === true));
}
