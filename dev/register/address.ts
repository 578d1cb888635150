import { type Address, findSector } from '../../src/domain/parties/address';
import { type County, findCounty } from '../../src/domain/parties/counties';

const TOWN_TITLE = /^(municipiul|mun\.|oraș(ul)?|oras(ul)?|loc\.)\s+/i;

// Millions of rows spell some forty counties.
const counties = new Map<string, County | null>();

function countyOf(name: string): County | null {
  if (!counties.has(name)) {
    counties.set(name, findCounty(name));
  }
  return counties.get(name) ?? null;
}

/** `Loc. Otopeni, Oraș Otopeni` is `Otopeni`. A village keeps its commune. */
function townIn(locality: string): string {
  const names = locality.split(/,\s*/).map(name => name.replace(TOWN_TITLE, ''));
  return [...new Set(names)].join(', ');
}

/** `labelled` holds parts such as `{ 'nr.': '12' }`; the blank ones are left out. */
export function streetLine(street: string, labelled: Record<string, string>): string {
  const parts = Object.entries(labelled).map(([label, value]) => value && `${label} ${value}`);
  return [street, ...parts].filter(Boolean).join(', ');
}

export function addressOf(
  official: Record<'street' | 'locality' | 'sector' | 'county', string>,
): Address {
  const { street, locality, sector } = official;
  const county = countyOf(official.county);
  const city = county === 'B' ? findSector(`${locality} sector ${sector}`) : townIn(locality);
  return { street, city: city ?? '', county };
}
