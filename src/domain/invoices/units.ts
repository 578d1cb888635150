/** By their codes in UN/ECE Recommendations 20 and 21, as Romanian papers abbreviate them. */
export const UNIT_SYMBOLS = {
  H87: 'buc.',
  HUR: 'ore',
  DAY: 'zile',
  MON: 'luni',
  ANN: 'ani',
  E48: 'serv.',
  SET: 'set',
  KGM: 'kg',
  TNE: 't',
  LTR: 'l',
  MTR: 'm',
  MTK: 'm²',
  MTQ: 'm³',
  KMT: 'km',
  KWH: 'kWh',
  XBX: 'cutii',
  XPK: 'pach.',
};

export type Unit = keyof typeof UNIT_SYMBOLS;

export const UNITS = Object.keys(UNIT_SYMBOLS) as Unit[];

export const PIECE: Unit = 'H87';
