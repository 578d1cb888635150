import { isDeepStrictEqual } from 'node:util';
import { payslipOf } from '../../../src/domain/payroll/calculation/payslipOf';
import type { Entry } from '../../../src/domain/payroll/entry';
import type { Payslip } from '../../../src/domain/payroll/payslip';
import { tallied } from '../../../src/domain/payroll/run';
import type { Handler } from '../core/context';
import { found } from '../core/firestore';
import { once } from '../core/once';
import { employeesOf } from '../hr/records';
import { withAttendance } from '../hr/staff';
import { withHistory } from './drafts';
import { aboutRun, payslipDocumentOf, readOpenRun, runsOf } from './records';

/** Manual figures left as they were would otherwise swallow a bonus saved beside them. */
function wasManualChecked(stored: Payslip, { manual }: Entry): boolean {
  return stored.gaps.includes('manualOutdated') || !isDeepStrictEqual(manual, stored.entry.manual);
}

/** Recalculates one payslip, and moves the run's tally by the difference. */
export const saveEntry: Handler<'payroll', 'saveEntry'> = (input, context) =>
  once(input, context, async ({ tx }) => {
    const { companyId, month, employeeId, entry } = input;
    const document = payslipDocumentOf(companyId, month, employeeId);
    const { law, tally, revision } = await readOpenRun(tx, companyId, month);
    const stored = found(await tx.get(document));
    const employee = found(await tx.get(employeesOf(companyId).doc(employeeId)));
    const [person] = await withAttendance(companyId, month, [employee]);
    const [facts] = await withHistory(companyId, [{ ...person, law, entry, history: [] }]);

    const payslip = payslipOf(facts, {
      previousNet: stored.previousNet,
      isEntrySaved: true,
      manualBasis: wasManualChecked(stored, entry) ? null : stored.manualBasis,
    });
    tx.set(document, payslip);
    tx.update(runsOf(companyId).doc(month), {
      tally: tallied(tallied(tally, [stored], -1), [payslip]),
      revision: revision + 1,
    });
    return aboutRun(month);
  });
