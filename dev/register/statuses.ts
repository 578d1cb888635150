import type { RegisterEntry, Remark } from '../../src/domain/register/entry';
import { readTable, type Tally } from './table';

type Standing = Pick<RegisterEntry, 'status' | 'remark'>;

function inactive(remark: Remark): Standing {
  return { status: 'inactive', remark };
}

export const UNKNOWN: Standing = { status: null, remark: null };
export const STRUCK_OFF = inactive('struckOff');

/** By the codes of n_stare_firma.csv, the gravest first. Its other codes say nothing of activity. */
const STANDINGS: [code: string, Standing][] = [
  ['1084', STRUCK_OFF],
  ['1070', inactive('bankrupt')],
  ['1052', inactive('liquidation')],
  ['1049', inactive('dissolution')],
  ['1074', inactive('suspended')],
  ['1107', { status: 'active', remark: 'insolvent' }],
  ['1048', { status: 'active', remark: null }],
];

export interface Statuses {
  tally: Tally;
  standingOf(regNumber: string): Standing;
}

/** Reads od_stare_firma.csv. Of a registration's several codes, the gravest counts. */
export async function readStatuses(path: string): Promise<Statuses> {
  const ranks = new Map<string, number>();
  const rankOf = (regNumber: string): number => ranks.get(regNumber.toUpperCase()) ?? Infinity;

  const tally = await readTable({ path }, ['COD_INMATRICULARE', 'COD'], row => {
    const rank = STANDINGS.findIndex(([code]) => code === row.COD);
    if (rank >= 0 && rank < rankOf(row.COD_INMATRICULARE)) {
      ranks.set(row.COD_INMATRICULARE.toUpperCase(), rank);
    }
    return rank >= 0;
  });
  return { tally, standingOf: regNumber => STANDINGS.at(rankOf(regNumber))?.[1] ?? UNKNOWN };
}
