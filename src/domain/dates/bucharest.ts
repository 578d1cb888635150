import type { Day, Instant } from './days';

export const BUCHAREST = 'Europe/Bucharest';

const HOUR = 3_600_000;
const MARCH = 2;
const OCTOBER = 9;

/** Clocks change on the month's last Sunday at 01:00 UTC (Directive 2000/84/EC). */
function clockChange(year: number, month: number): Instant {
  const daysPastSunday = new Date(Date.UTC(year, month, 31)).getUTCDay();
  return Date.UTC(year, month, 31 - daysPastSunday, 1);
}

// Worked out by rule, because Hermes leaves Intl's time zones to each phone's system.
function wallClock(instant: Instant): string {
  const year = new Date(instant).getUTCFullYear();
  const isSummer = instant >= clockChange(year, MARCH) && instant < clockChange(year, OCTOBER);
  return new Date(instant + (isSummer ? 3 : 2) * HOUR).toISOString();
}

export function dayInBucharest(instant: Instant): Day {
  return wallClock(instant).slice(0, 10);
}

/** `HH:mm` */
export function timeInBucharest(instant: Instant): string {
  return wallClock(instant).slice(11, 16);
}
