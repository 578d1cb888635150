import { normaliseFiscalCode } from '../../src/domain/identifiers/fiscalCode';
import { addressOf, streetLine } from './address';
import type { Listing } from './merge';
import { STRUCK_OFF, UNKNOWN } from './statuses';

export const TAXPAYER_COLUMNS = [
  'COD_FISCAL',
  'DENUMIRE',
  'TIP_CONTRIB',
  'JUDET',
  'LOCALITATE',
  'SECTOR',
  'STRADA',
  'NR',
  'TVA',
  'DATA_RADIERE',
] as const;

type TaxpayerRow = Record<(typeof TAXPAYER_COLUMNS)[number], string>;

const ANSWERS: Record<string, boolean | undefined> = { DA: true, NU: false };

/** A row of the Ministry of Finance's list of taxpayers; null unless it is a legal person. */
export function taxpayerListing(row: TaxpayerRow): Listing | null {
  if (row.TIP_CONTRIB.toUpperCase() !== 'PJ') {
    return null;
  }
  const street = streetLine(row.STRADA, { 'nr.': row.NR });
  return {
    from: 'taxpayers',
    year: 0,
    fiscalCode: normaliseFiscalCode(row.COD_FISCAL),
    name: row.DENUMIRE,
    regNumber: '',
    address: addressOf({ street, locality: row.LOCALITATE, sector: row.SECTOR, county: row.JUDET }),
    vatPayer: ANSWERS[row.TVA.toUpperCase()] ?? null,
    // The column STARE names the last event, which is no proof of activity.
    ...(/\d/.test(row.DATA_RADIERE) ? STRUCK_OFF : UNKNOWN),
  };
}
