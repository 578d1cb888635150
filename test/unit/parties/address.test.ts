import {
  cityAfterMove,
  findSector,
  formatAddress,
  isCompleteAddress,
  NO_ADDRESS,
} from '../../../src/domain/parties/address';
import { COUNTIES, COUNTY_NAMES, findCounty } from '../../../src/domain/parties/counties';

const IN_CLUJ = { street: 'Str. Horea nr. 3', city: 'Dej', county: 'CJ' };
const IN_BUCHAREST = { street: 'Str. Horea nr. 3', city: 'Sector 3', county: 'B' };

test('each of the 41 counties and Bucharest is found by its name', () => {
  expect(COUNTIES).toHaveLength(42);
  expect(Object.values(COUNTY_NAMES).map(findCounty)).toEqual(COUNTIES);
});

test.each([
  ['RO-CJ', 'CJ'],
  ['jud. Cluj', 'CJ'],
  ['JUDEŢUL BRAŞOV', 'BV'],
  ['Bistrita Nasaud', 'BN'],
  ['Satu-Mare', 'SM'],
  ['Municipiul București', 'B'],
  ['RO-B', 'B'],
  ['Cluj-Napoca', null],
  ['', null],
])('“%s” names the county %s', (text, county) => {
  expect(findCounty(text)).toBe(county);
});

test.each([
  ['Bucureşti Sectorul 3', 'Sector 3'],
  ['SECTOR6', 'Sector 6'],
  ['sect. 1', 'Sector 1'],
  ['Sector 7', null],
  ['Sector 12', null],
])('“%s” names the sector %s', (text, sector) => {
  expect(findSector(text)).toBe(sector);
});

test.each([
  [IN_CLUJ, true],
  [IN_BUCHAREST, true],
  [{ ...IN_BUCHAREST, city: 'București' }, false],
  [{ ...IN_CLUJ, street: '' }, false],
  [{ ...IN_CLUJ, city: '' }, false],
  [{ ...IN_CLUJ, county: null }, false],
])('whether %j is complete is %s', (address, isComplete) => {
  expect(isCompleteAddress(address)).toBe(isComplete);
});

test.each([
  [IN_CLUJ, 'Str. Horea nr. 3, Dej, jud. Cluj'],
  [IN_BUCHAREST, 'Str. Horea nr. 3, Sector 3, București'],
  [NO_ADDRESS, ''],
])('%j is printed as “%s”', (address, printed) => {
  expect(formatAddress(address)).toBe(printed);
});

test.each([
  ['Dej', 'AB', 'Dej'],
  ['Dej', 'B', ''],
  ['București sector 2', 'B', 'Sector 2'],
  ['Sector 2', 'IF', ''],
])('the city “%s”, once the county is %s, becomes “%s”', (city, county, kept) => {
  expect(cityAfterMove(city, county)).toBe(kept);
});
