import Big from 'big.js';
import { type Bani, roundToBani } from '../../money/bani';
import type { Rate } from '../law';

/** `part / whole` of an amount in whole lei, halves up, as the D112 return asks. */
export function wholeLei(amount: Bani, part = 1, whole = 1): Bani {
  return roundToBani(new Big(amount).times(part).div(whole * 100)) * 100;
}

export function atRate(base: Bani, rate: Rate): Bani {
  return wholeLei(base, rate, 100_00);
}

/** The tax base alone drops a fraction of exactly 50 bani (HG 1/2016, title IV, point 4). */
export function wholeLeiHalvesDown(amount: Bani): Bani {
  return Math.floor((amount + 49) / 100) * 100;
}
