import { payslipOf } from '../../../src/domain/payroll/calculation/payslipOf';
import { tallied } from '../../../src/domain/payroll/run';
import type { Handler } from '../core/context';
import { found } from '../core/firestore';
import { once } from '../core/once';
import { employeesOf } from '../hr/collections';
import { withAttendance } from '../hr/staff';
import { withHistory } from './drafts';
import { aboutRun, payslipDocumentOf, readOpenRun, runsOf } from './records';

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

    const { previousNet } = stored;
    const payslip = payslipOf(facts, { previousNet, isEntrySaved: true, manualBasis: null });
    tx.set(document, payslip);
    tx.update(runsOf(companyId).doc(month), {
      tally: tallied(tallied(tally, [stored], -1), [payslip]),
      revision: revision + 1,
    });
    return aboutRun(month);
  });
