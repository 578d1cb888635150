import { wordsOf } from '../text/fold';

/** By ISO 3166-2:RO code. */
export const COUNTY_NAMES = {
  AB: 'Alba',
  AR: 'Arad',
  AG: 'Argeș',
  BC: 'Bacău',
  BH: 'Bihor',
  BN: 'Bistrița-Năsăud',
  BT: 'Botoșani',
  BV: 'Brașov',
  BR: 'Brăila',
  B: 'București',
  BZ: 'Buzău',
  CS: 'Caraș-Severin',
  CL: 'Călărași',
  CJ: 'Cluj',
  CT: 'Constanța',
  CV: 'Covasna',
  DB: 'Dâmbovița',
  DJ: 'Dolj',
  GL: 'Galați',
  GR: 'Giurgiu',
  GJ: 'Gorj',
  HR: 'Harghita',
  HD: 'Hunedoara',
  IL: 'Ialomița',
  IS: 'Iași',
  IF: 'Ilfov',
  MM: 'Maramureș',
  MH: 'Mehedinți',
  MS: 'Mureș',
  NT: 'Neamț',
  OT: 'Olt',
  PH: 'Prahova',
  SM: 'Satu Mare',
  SJ: 'Sălaj',
  SB: 'Sibiu',
  SV: 'Suceava',
  TR: 'Teleorman',
  TM: 'Timiș',
  TL: 'Tulcea',
  VS: 'Vaslui',
  VL: 'Vâlcea',
  VN: 'Vrancea',
} as const;

export type County = keyof typeof COUNTY_NAMES;

export const COUNTIES = Object.keys(COUNTY_NAMES) as County[];

const TITLES = ['ro', 'jud', 'judet', 'judetul', 'mun', 'municipiul'];

function bareName(text: string): string {
  return wordsOf(text)
    .filter(word => !TITLES.includes(word))
    .join('');
}

/** Reads `CJ`, `RO-CJ`, `jud. Cluj` and `CLUJ` alike. */
export function findCounty(text: string): County | null {
  const wanted = bareName(text);
  return (
    COUNTIES.find(county => [county, COUNTY_NAMES[county]].map(bareName).includes(wanted)) ?? null
  );
}
