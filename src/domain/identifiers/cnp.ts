import type { Day } from '../dates/days';
import { daySchema } from '../dates/schemas';
import { message } from '../errors/validation';
import { requiredText } from '../text/schemas';

/** A person's national identification number: 13 digits. */
export type Cnp = string;

const WEIGHTS = [2, 7, 9, 1, 4, 6, 3, 5, 8, 2, 7, 9];

/** A foreigner's code names no century. Nobody at work was born before this year of the 1900s. */
const OLDEST_FOREIGNER = '35';

/** The digit that completes the first twelve. */
export function cnpCheckDigit(body: string): number {
  const rest = WEIGHTS.reduce((total, weight, i) => total + weight * Number(body[i]), 0) % 11;
  return rest === 10 ? 1 : rest;
}

function centuryOf(cnp: Cnp): string {
  if (/^[789]/.test(cnp)) {
    return cnp.slice(1, 3) < OLDEST_FOREIGNER ? '20' : '19';
  }
  return /^[56]/.test(cnp) ? '20' : '19';
}

export function birthDateOf(cnp: Cnp): Day {
  return `${centuryOf(cnp)}${cnp.slice(1, 3)}-${cnp.slice(3, 5)}-${cnp.slice(5, 7)}`;
}

/**
 * For someone alive, so not the 3 and 4 of those born in the 1800s. The county is not checked,
 * since new codes carry 70 wherever they are issued.
 */
export function isValidCnp(cnp: string): boolean {
  return (
    /^[125-9]\d{12}$/.test(cnp) &&
    cnp.endsWith(String(cnpCheckDigit(cnp))) &&
    daySchema.safeParse(birthDateOf(cnp)).success
  );
}

export const cnpSchema = requiredText(30)
  .overwrite(typed => typed.replace(/[\s.-]/g, ''))
  .refine(isValidCnp, message('hr.invalidCnp'));
