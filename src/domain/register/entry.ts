import type { Day } from '../dates/days';
import type { FiscalCode } from '../identifiers/fiscalCode';
import type { Address } from '../parties/address';
import type { Party } from '../parties/party';
import { fold } from '../text/fold';

/** What the trade register notes of a company in trouble. */
export type Remark =
  'struckOff' | 'bankrupt' | 'liquidation' | 'dissolution' | 'suspended' | 'insolvent';

/** A company's public facts. Null, or a blank text, is a fact that the register lacks. */
export interface RegisterEntry {
  fiscalCode: FiscalCode;
  name: string;
  regNumber: string;
  address: Address;
  vatPayer: boolean | null;
  status: 'active' | 'inactive' | null;
  remark: Remark | null;
}

/** Where a set of entries comes from, and the day that it describes. */
export interface Provenance {
  source: string;
  asOf: Day;
}

export interface RegisterAnswer extends Provenance {
  /** Null when the set lacks the code, which says nothing of the company's status. */
  entry: RegisterEntry | null;
}

/** What the register knows, with `typed` standing wherever it knows nothing. */
export function partyFrom(entry: RegisterEntry, typed: Party): Party {
  return {
    fiscalCode: entry.fiscalCode,
    name: entry.name,
    regNumber: entry.regNumber || typed.regNumber,
    address: addressFrom(entry.address, typed.address),
    vatPayer: entry.vatPayer ?? typed.vatPayer,
  };
}

function addressFrom(known: Address, typed: Address): Address {
  if (known.county === null) {
    return typed;
  }
  const isElsewhere = typed.city !== '' && fold(typed.city) !== fold(known.city);
  return { ...known, street: known.street || (isElsewhere ? '' : typed.street) };
}
