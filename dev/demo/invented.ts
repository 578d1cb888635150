import { fiscalCheckDigit, type FiscalCode } from '../../src/domain/identifiers/fiscalCode';

/** A code with a right check digit, from a range far above those issued so far. */
export function inventedFiscalCode(serial: number): FiscalCode {
  const body = String(8_100_000 + serial * 37);
  return body + fiscalCheckDigit(body);
}

export interface Dice {
  /** A whole number, both ends included. */
  between(lowest: number, highest: number): number;
  pick<T>(choices: readonly T[]): T;
}

/** The same seed gives the same throws (the Park–Miller generator). */
export function seededDice(seed: number): Dice {
  let state = seed;
  function between(lowest: number, highest: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return lowest + (state % (highest - lowest + 1));
  }
  return { between, pick: choices => choices[between(0, choices.length - 1)] };
}
