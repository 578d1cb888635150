import type { Day } from '../dates/days';
import { groupBy } from '../lists/groups';

const DAY_MS = 24 * 60 * 60 * 1000;

interface Dated {
  date: Day;
}

/** The accepted item with that key whose date is nearest, if any is within `mostDays`. */
type NearestFinder<Item> = (
  key: string,
  around: Dated,
  mostDays: number,
  accepts: (item: Item) => boolean,
) => Item | null;

/** Quicker than date-fns, as matching compares dates by the ten thousand. */
function dayNumberOf({ date }: Dated): number {
  return Date.parse(date) / DAY_MS;
}

export function daysApart(one: Dated, other: Dated): number {
  return Math.abs(dayNumberOf(one) - dayNumberOf(other));
}

/** Indexes by day as well as by key, since a firm with subscribers has thousands of equal amounts. */
export function nearestFinder<Item extends Dated>(
  items: Item[],
  keyOf: (item: Item) => string,
): NearestFinder<Item> {
  const calendars = new Map(
    [...groupBy(items, keyOf)].map(([key, group]) => [key, groupBy(group, dayNumberOf)]),
  );
  return (key, around, mostDays, accepts) => {
    const calendar = calendars.get(key);
    const day = dayNumberOf(around);
    for (let off = 0; calendar && off <= mostDays; off++) {
      const found =
        calendar.get(day - off)?.find(accepts) ?? calendar.get(day + off)?.find(accepts);
      if (found) {
        return found;
      }
    }
    return null;
  };
}
