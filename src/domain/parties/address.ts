import type { z } from 'zod';
import { fold } from '../text/fold';
import type { addressSchema } from './addressSchema';
import { type County, COUNTY_NAMES } from './counties';

export type Address = z.infer<typeof addressSchema>;

export const NO_ADDRESS: Address = { street: '', city: '', county: null };

export const SECTORS = [1, 2, 3, 4, 5, 6].map(number => `Sector ${number}`);

/** Whether it has all that e-Factura asks of an address. */
export function isCompleteAddress({ street, city, county }: Address): boolean {
  const hasCity = county === 'B' ? SECTORS.includes(city) : city !== '';
  return street !== '' && county !== null && hasCity;
}

export function townOf({ city, county }: Address): string {
  return county === 'B' ? COUNTY_NAMES.B : city;
}

export function formatAddress({ street, city, county }: Address): string {
  const region = county === 'B' ? COUNTY_NAMES.B : county && `jud. ${COUNTY_NAMES[county]}`;
  return [street, city, region].filter(Boolean).join(', ');
}

/** The sector that a text such as `București Sectorul 3` names, as `city` holds it. */
export function findSector(text: string): string | null {
  const match = /\bsect(?:or(?:ul)?)?\.?\s*([1-6])\b/.exec(fold(text));
  return match && SECTORS[Number(match[1]) - 1];
}

/** What stays of the city when the county changes: Bucharest has only sectors, and only it does. */
export function cityAfterMove(city: string, county: County): string {
  if (county === 'B') {
    return findSector(city) ?? '';
  }
  return SECTORS.includes(city) ? '' : city;
}
