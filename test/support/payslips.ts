import { attendanceOf, filled, withMark } from '../../src/domain/hr/attendance';
import { payslipOf } from '../../src/domain/payroll/calculation/payslipOf';
import { BLANK_ENTRY } from '../../src/domain/payroll/entry';
import { legalValuesOf } from '../../src/domain/payroll/law';
import { EMPTY_TALLY, newRun, tallied } from '../../src/domain/payroll/run';
import { edited, employeeRecords } from './employees';

/**
 * The payslip of someone who works every day that `marks` leave, each mark being
 * `[code, first day, last day]`. `change` is a dated change of terms; the rest is their contract.
 */
export function aPayslip({
  month = '2026-11',
  marks = [],
  change,
  entry,
  history = [],
  kept,
  ...contract
} = {}) {
  const hired = employeeRecords(contract);
  const { employee, file } = change ? edited(hired, { terms: change }) : hired;
  const dayOf = day => `${month}-${String(day).padStart(2, '0')}`;
  const attendance = marks
    .map(([code, first, last = first]) => ({ code, from: dayOf(first), to: dayOf(last) }))
    .reduce(withMark, filled(attendanceOf(employee, month)));
  const law = legalValuesOf(month);
  return payslipOf(
    { ...attendance, file, law, history, entry: { ...BLANK_ENTRY, ...entry } },
    kept,
  );
}

export function leiOf({ figures }) {
  return Object.fromEntries(Object.entries(figures).map(([figure, bani]) => [figure, bani / 100]));
}

export function runOf(payslips) {
  return { ...newRun('2026-11', legalValuesOf('2026-11')), tally: tallied(EMPTY_TALLY, payslips) };
}
