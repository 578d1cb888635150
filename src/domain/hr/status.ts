import { addDays, type Day } from '../dates/days';
import type { EmployeeStatus, Employment, Standing } from './employee';
import { leaveOn } from './leaves';

export function statusOn({ lastDay, leaves }: Employment, day: Day): EmployeeStatus {
  if (lastDay !== null && day > lastDay) {
    return 'terminated';
  }
  return leaveOn(leaves, day)?.status ?? 'active';
}

/** The days on which a new status starts, in order. */
function turningDaysOf({ lastDay, leaves }: Employment): Day[] {
  const days = leaves.flatMap(({ from, to }) => [from, addDays(to, 1)]);
  return lastDay === null ? days : [...days.filter(day => day <= lastDay), addDays(lastDay, 1)];
}

export function standingOn(employment: Employment, today: Day): Standing {
  const turningDays = turningDaysOf(employment);
  return {
    status: statusOn(employment, today),
    statusFrom: turningDays.filter(day => day <= today).pop() ?? employment.hireDate,
    statusChangesOn: turningDays.find(day => day > today) ?? null,
  };
}
