import type { Bani } from '../money/bani';
import { takesDe } from '../text/takesDe';

/** Romanian counts `doi lei` but `două mii`; a neuter noun, such as `milion`, is feminine in the plural. */
type Gender = 'masculine' | 'feminine' | 'neuter';

interface Noun {
  one: string;
  many: string;
  gender: Gender;
}

const LEU: Noun = { one: 'un leu', many: 'lei', gender: 'masculine' };
const BAN: Noun = { one: 'un ban', many: 'bani', gender: 'masculine' };

const SCALES: (Noun & { size: number })[] = [
  { size: 1e9, one: 'un miliard', many: 'miliarde', gender: 'neuter' },
  { size: 1e6, one: 'un milion', many: 'milioane', gender: 'neuter' },
  { size: 1e3, one: 'o mie', many: 'mii', gender: 'feminine' },
  { size: 100, one: 'o sută', many: 'sute', gender: 'feminine' },
];

const ONES = 'zero unu doi trei patru cinci șase șapte opt nouă'.split(' ');
const TEENS =
  'zece unsprezece doisprezece treisprezece paisprezece cincisprezece șaisprezece șaptesprezece optsprezece nouăsprezece'.split(
    ' ',
  );
const TENS_FROM_TWENTY =
  'douăzeci treizeci patruzeci cincizeci șaizeci șaptezeci optzeci nouăzeci'.split(' ');

const AGREEING: Record<Gender, Record<number, string | undefined>> = {
  masculine: {},
  feminine: { 1: 'una', 2: 'două', 12: 'douăsprezece' },
  neuter: { 2: 'două', 12: 'douăsprezece' },
};

function numberInWords(count: number, gender: Gender): string {
  const scale = SCALES.find(({ size }) => count >= size);
  if (scale) {
    const head = counted(Math.floor(count / scale.size), scale);
    const rest = count % scale.size;
    return rest === 0 ? head : `${head} ${numberInWords(rest, gender)}`;
  }
  if (count >= 20) {
    const tens = TENS_FROM_TWENTY[Math.floor(count / 10) - 2];
    return count % 10 === 0 ? tens : `${tens} și ${numberInWords(count % 10, gender)}`;
  }
  return AGREEING[gender][count] ?? [...ONES, ...TEENS][count];
}

function counted(count: number, { one, many, gender }: Noun): string {
  if (count === 1) {
    return one;
  }
  return `${numberInWords(count, gender)} ${takesDe(count) ? 'de ' : ''}${many}`;
}

/** `două sute treizeci și opt de lei și cinci bani` */
export function amountInWords(amount: Bani): string {
  const lei = counted(Math.floor(amount / 100), LEU);
  return amount % 100 === 0 ? lei : `${lei} și ${counted(amount % 100, BAN)}`;
}
