import type { Day } from '../../src/domain/dates/days';
import { type Cnp, cnpCheckDigit } from '../../src/domain/identifiers/cnp';

/** No county has this number, so the code is nobody's. */
const NO_COUNTY = '99';

/** A code with a right check digit. `serial` goes up to 999. */
export function inventedCnp(sex: 'male' | 'female', birthDate: Day, serial = 1): Cnp {
  const first = (birthDate < '2000' ? 1 : 5) + Number(sex === 'female');
  const born = birthDate.slice(2).replace(/-/g, '');
  const body = `${first}${born}${NO_COUNTY}${String(serial).padStart(3, '0')}`;
  return body + cnpCheckDigit(body);
}
