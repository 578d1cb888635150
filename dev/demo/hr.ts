import { composeIBAN } from 'ibantools';
import { refreshStatuses } from '../../functions/src/hr/refreshStatuses';
import { employeeMonthPages } from '../../functions/src/hr/staff';
import { addDays, type Day } from '../../src/domain/dates/days';
import {
  addMonths,
  firstDayOf,
  lastDayOf,
  monthOf,
  monthsBetween,
} from '../../src/domain/dates/months';
import { addWorkingDays } from '../../src/domain/dates/workingDays';
import { contractDaysOf } from '../../src/domain/hr/employee';
import { type EmployeeDetails, NO_EDIT, USUAL_TERMS } from '../../src/domain/hr/schemas';
import type { Actor } from '../actors';
import { type Demo, type Trade, TRADES } from './cast';
import { inventedCnp } from './inventedCnp';
import { type DemoDate, type DemoEmployee, STAFF } from './staff';

const HOMES: Record<Trade, { town: string; idSeries: string }> = {
  workshop: { town: 'Brașov', idSeries: 'BV' },
  shop: { town: 'Sibiu', idSeries: 'SB' },
  studio: { town: 'București', idSeries: 'RK' },
};

/** The first working day on or after that date. */
function dayOf([monthsAgo, dayOfMonth]: DemoDate, today: Day): Day {
  const date = addDays(firstDayOf(addMonths(monthOf(today), -monthsAgo)), dayOfMonth - 1);
  return addWorkingDays(addDays(date, -1), 1);
}

function inventedDetails(person: DemoEmployee, trade: Trade, today: Day): EmployeeDetails {
  const serial = STAFF[trade].indexOf(person) + 1;
  const { town, idSeries } = HOMES[trade];
  return {
    name: person.name,
    nationalId: inventedCnp(...person.born),
    idCard: `${idSeries} ${String(serial * 111).padStart(6, '0')}`,
    address: `Str. Teilor nr. ${serial * 7}, ${town}`,
    iban: composeIBAN({ countryCode: 'RO', bban: `DEMO${String(serial).padStart(16, '0')}` }),
    jobTitle: person.jobTitle,
    contractNumber: String(serial),
    hireDate: dayOf(person.hired, today),
    lastDay: person.left ? dayOf(person.left, today) : null,
    carriedVacationDays: 0,
  };
}

async function hire(user: Actor, person: DemoEmployee, trade: Trade, today: Day): Promise<void> {
  const details = inventedDetails(person, trade, today);
  const terms = { ...USUAL_TERMS, ...person.terms };
  const { id: employeeId } = await user.call('hr', 'addEmployee', { details, terms, leave: null });
  const unchanged = { employeeId, ...NO_EDIT };

  if (person.raise) {
    const { monthsAgo, grossSalary } = person.raise;
    const from = firstDayOf(addMonths(monthOf(today), -monthsAgo));
    await user.on(from).call('hr', 'editEmployee', { ...unchanged, terms: { grossSalary, from } });
  }
  for (const [status, start, workingDays] of person.leaves ?? []) {
    const from = dayOf(start, today);
    const after = { status, from, to: addWorkingDays(from, workingDays - 1) };
    await user.call('hr', 'editEmployee', { ...unchanged, leave: { before: null, after } });
  }
  if (person.absent) {
    const day = dayOf(person.absent, today);
    const mark = { employeeId, from: day, to: day, code: 'A' as const };
    await user.on(day).call('hr', 'markDays', { month: monthOf(day), marks: [mark] });
  }
}

/** Marks the days worked so far this month, as an owner who keeps up would have. */
async function markUpTo(owner: Actor, today: Day): Promise<void> {
  const month = monthOf(today);
  for await (const staff of employeeMonthPages(owner.companyId, month)) {
    const marks = staff.flatMap(({ employee, cells }) =>
      contractDaysOf(employee, month)
        .filter(day => day < today && !cells[day])
        .map(day => ({ employeeId: employee.id, from: day, to: day, code: 'W' as const })),
    );
    if (marks.length > 0) {
      await owner.call('hr', 'markDays', { month, marks });
    }
  }
}

async function addStaff(demo: Demo, trade: Trade): Promise<void> {
  const { owner, accountant } = demo[trade];
  for (const person of STAFF[trade]) {
    await hire(accountant.on(demo.firstDay), person, trade, demo.today);
  }
  for (const month of monthsBetween(monthOf(demo.firstDay), addMonths(monthOf(demo.today), -1))) {
    const atMonthEnd = owner.on(lastDayOf(month));
    await atMonthEnd.call('hr', 'fillMonth', { month });
    await atMonthEnd.call('hr', 'closeMonth', { month });
  }
  await markUpTo(owner, demo.today);
}

/** Every past month is closed, and the current one is open. */
export async function addHr(demo: Demo): Promise<void> {
  await Promise.all(TRADES.map(trade => addStaff(demo, trade)));
  await refreshStatuses(Date.now());
}
