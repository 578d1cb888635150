import { intervalToDuration } from 'date-fns/intervalToDuration';
import { subMonths } from 'date-fns/subMonths';
import {
  addDays,
  type Day,
  daysBetween,
  earlierOf,
  fromLocalDate,
  laterOf,
  toLocalDate,
} from '../dates/days';
import { formatDay } from '../dates/format';
import { firstDayOf } from '../dates/months';
import { attendanceOf, type AttendanceSheet, countOf } from '../hr/attendance';
import type { Employee, EmployeeWithFile, Terms } from '../hr/employee';
import { termsOn } from '../hr/terms';
import { vacationBalance } from '../hr/vacation';
import { birthDateOf, type Cnp } from '../identifiers/cnp';
import { formatIban } from '../identifiers/iban';
import { amountAsTyped, formatLei, sumOf } from '../money/bani';
import { takesDe } from '../text/takesDe';
import type { Facts } from './placeholders';

const isWoman = (cnp: Cnp): boolean => Number(cnp[0]) % 2 === 0;

/** Today, or the contract's last day if that came first. */
function servedThrough({ lastDay }: Employee, today: Day): Day {
  return lastDay !== null && lastDay < today ? lastDay : today;
}

/** Whether the app has kept all that happened under this contract from that day on. */
function isRecordedSince({ employee, file }: EmployeeWithFile, day: Day): boolean {
  const firstRecorded = firstDayOf(file.firstMonth);
  return day >= firstRecorded || employee.hireDate >= firstRecorded;
}

function standingOf({ employee, file }: EmployeeWithFile, today: Day): string {
  const noun = isWoman(file.nationalId) ? 'salariată' : 'salariat';
  if (employee.hireDate > today) {
    return `va fi ${noun}`;
  }
  return servedThrough(employee, today) < today ? `a fost ${noun}` : `este ${noun}`;
}

function periodOf(employee: Employee, today: Day): string {
  const [hired, through] = [formatDay(employee.hireDate), servedThrough(employee, today)];
  return through < today
    ? `în perioada ${hired} – ${formatDay(through)}`
    : `începând cu data de ${hired}`;
}

function counted(count: number, one: string, many: string): string {
  return count === 1 ? `1 ${one}` : `${count} ${takesDe(count) ? 'de ' : ''}${many}`;
}

/** `2 ani, 1 lună și 20 de zile`, with both the first and the last day counted. */
function seniorityOf(employee: Employee, today: Day): string {
  const start = toLocalDate(employee.hireDate);
  const end = toLocalDate(addDays(servedThrough(employee, today), 1));
  const { years = 0, months = 0, days = 0 } = start < end ? intervalToDuration({ start, end }) : {};
  return `${counted(years, 'an', 'ani')}, ${counted(months, 'lună', 'luni')} și ${counted(days, 'zi', 'zile')}`;
}

function payOf({ hoursPerDay, grossSalary }: Terms): string {
  return `${counted(hoursPerDay, 'oră', 'ore')} pe zi, salariu de bază brut ${formatLei(grossSalary)}`;
}

function historyOf(records: EmployeeWithFile, today: Day): string {
  const { employee } = records;
  const { terms } = records.file;
  const through = servedThrough(employee, today);
  const changes = terms.filter(
    (next, index) => index > 0 && next.from <= through && payOf(next) !== payOf(terms[index - 1]),
  );
  const hired = `${formatDay(employee.hireDate)} – angajare`;
  const lastInForce = formatDay(changes.length > 0 ? addDays(changes[0].from, -1) : through);
  // Of someone hired before the app kept count, the first known pay may not be the starting pay.
  const start = isRecordedSince(records, employee.hireDate)
    ? hired
    : `${hired}\n${lastInForce} – în vigoare`;
  return [
    `${start}: ${payOf(terms[0])}`,
    ...changes.map(change => `${formatDay(change.from)} – modificare: ${payOf(change)}`),
    ...(through < today ? [`${formatDay(through)} – ultima zi de contract`] : []),
  ].join('\n');
}

/** In calendar days. Blank when some of those months were worked before the app kept count. */
function sickDaysOf(records: EmployeeWithFile, months: number, today: Day): string {
  const { employee } = records;
  const start = addDays(fromLocalDate(subMonths(toLocalDate(today), months)), 1);
  if (!isRecordedSince(records, start)) {
    return '';
  }
  const end = servedThrough(employee, today);
  const sickLeaves = employee.leaves.filter(({ status }) => status === 'medical_leave');
  const days = sumOf(sickLeaves, ({ from, to }) =>
    Math.max(0, daysBetween(laterOf(from, start), earlierOf(to, end)) + 1),
  );
  return String(days);
}

/** They come off seniority (Labour Code art. 16), so a count that may be short is not offered. */
export function absenceFacts(
  records: EmployeeWithFile,
  sheets: Pick<AttendanceSheet, 'month' | 'cells'>[],
): Facts {
  const { employee } = records;
  const days = sumOf(sheets, ({ month, cells }) =>
    countOf(attendanceOf(employee, month, cells).cells, 'A'),
  );
  return isRecordedSince(records, employee.hireDate) ? { 'employee.absences': String(days) } : {};
}

export function employeeFacts(records: EmployeeWithFile, today: Day): Facts {
  const { employee, file } = records;
  const terms = termsOn(file.terms, servedThrough(employee, today));
  const sickDays24 = sickDaysOf(records, 24, today);
  return {
    'employee.name': employee.name,
    'employee.salutation': isWoman(file.nationalId) ? 'doamna' : 'domnul',
    'employee.nationalId': file.nationalId,
    'employee.idCard': file.idCard,
    'employee.address': file.address,
    'employee.birthDate': birthDateOf(file.nationalId),
    'employee.iban': formatIban(file.iban ?? ''),
    'employee.jobTitle': employee.jobTitle,
    'employee.standing': standingOf(records, today),
    'employee.period': periodOf(employee, today),
    'employee.contractNumber': file.contractNumber,
    'employee.hireDate': employee.hireDate,
    'employee.lastDay': employee.lastDay ?? '',
    'employee.grossSalary': amountAsTyped(terms.grossSalary),
    'employee.hoursPerDay': String(terms.hoursPerDay),
    'employee.seniority': seniorityOf(employee, today),
    'employee.history': historyOf(records, today),
    'employee.vacationDaysLeft': String(Math.max(0, vacationBalance(records, today).left)),
    'employee.sickDays12': sickDaysOf(records, 12, today),
    'employee.sickDays24': sickDays24,
    // The app records no sick note's series or code, so it asks for them when there were any.
    'employee.sickNotes': sickDays24 === '0' ? 'Nu este cazul.' : '',
  };
}
