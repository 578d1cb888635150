import { recordsOf } from '../../functions/src/core/firestore';
import { payslipsIn, runsOf } from '../../functions/src/payroll/records';
import { BLANK_ENTRY } from '../../src/domain/payroll/entry';
import { aClosedMonth } from './hr';

export async function storedRun(user, month) {
  return (await runsOf(user.companyId).doc(month).get()).data();
}

export async function storedPayslips(user, month) {
  return recordsOf(await payslipsIn(user.companyId, month).get());
}

/** Closes the month's attendance with every blank day worked, and calculates its payroll. */
export async function anOpenRun(user, month) {
  await aClosedMonth(user, month);
  await user.call('payroll', 'calculate', { month });
}

export async function closeRun(user, month) {
  const { revision } = await storedRun(user, month);
  await user.call('payroll', 'close', { month, revision });
}

export async function aClosedRun(user, month) {
  await anOpenRun(user, month);
  await closeRun(user, month);
}

export function saveEntry(user, month, { id }, entry) {
  return user.call('payroll', 'saveEntry', {
    month,
    employeeId: id,
    entry: { ...BLANK_ENTRY, ...entry },
  });
}
