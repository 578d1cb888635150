import type { Day } from '../dates/days';
import { isWithin, type Span } from '../dates/spans';
import { addWorkingDays, isWorkingDay } from '../dates/workingDays';
import type { Leave } from './employee';

export function leaveOn(leaves: readonly Leave[], day: Day): Leave | null {
  return leaves.find(leave => isWithin(leave, day)) ?? null;
}

/** What is cut ends on a working day, so that no stray weekend of leave stays behind. */
export function withoutSpan(leaves: readonly Leave[], span: Span): Leave[] {
  return leaves.flatMap(leave => {
    if (leave.to < span.from || span.to < leave.from) {
      return leave;
    }
    const head = { ...leave, to: addWorkingDays(span.from, -1) };
    const tail = { ...leave, from: addWorkingDays(span.to, 1) };
    return [head, tail].filter(({ from, to }) => from <= to);
  });
}

/** One that ends or starts on a day off stays apart: once joined, a cut would lose those days. */
function continues(first: Leave, second: Leave): boolean {
  return (
    first.status === second.status &&
    isWorkingDay(first.to) &&
    second.from === addWorkingDays(first.to, 1)
  );
}

/** It replaces what it overlaps, and joins a like leave on the working day before or after. */
export function withLeave(leaves: readonly Leave[], added: Leave): Leave[] {
  const others = withoutSpan(leaves, added);
  const earlier = others.filter(({ to }) => to < added.from);
  const later = others.filter(({ from }) => from > added.to);
  const previous = earlier[earlier.length - 1];
  const [next] = later;
  const joined = { ...added };
  if (previous && continues(previous, added)) {
    joined.from = previous.from;
    earlier.pop();
  }
  if (next && continues(added, next)) {
    joined.to = next.to;
    later.shift();
  }
  return [...earlier, joined, ...later];
}
