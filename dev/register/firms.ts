import { normaliseFiscalCode } from '../../src/domain/identifiers/fiscalCode';
import { addressOf, streetLine } from './address';
import type { Listing } from './merge';
import type { Statuses } from './statuses';

export const FIRM_COLUMNS = [
  'DENUMIRE',
  'CUI',
  'COD_INMATRICULARE',
  'DATA_INMATRICULARE',
  'ADR_JUDET',
  'ADR_LOCALITATE',
  'ADR_SECTOR',
  'ADR_DEN_STRADA',
  'ADR_NR_STRADA',
  'ADR_BLOC',
  'ADR_SCARA',
  'ADR_ETAJ',
  'ADR_APARTAMENT',
] as const;

type FirmRow = Record<(typeof FIRM_COLUMNS)[number], string>;

/** A row of the trade register's od_firme.csv. */
export function firmListing(row: FirmRow, statuses: Statuses): Listing {
  const street = streetLine(row.ADR_DEN_STRADA, {
    'nr.': row.ADR_NR_STRADA,
    'bl.': row.ADR_BLOC,
    'sc.': row.ADR_SCARA,
    'et.': row.ADR_ETAJ,
    'ap.': row.ADR_APARTAMENT,
  });
  return {
    from: 'firms',
    year: Number(/\d{4}/.exec(row.DATA_INMATRICULARE)?.[0] ?? 0),
    fiscalCode: normaliseFiscalCode(row.CUI),
    name: row.DENUMIRE,
    regNumber: row.COD_INMATRICULARE,
    address: addressOf({
      street,
      locality: row.ADR_LOCALITATE,
      sector: row.ADR_SECTOR,
      county: row.ADR_JUDET,
    }),
    vatPayer: null,
    ...statuses.standingOf(row.COD_INMATRICULARE),
  };
}
