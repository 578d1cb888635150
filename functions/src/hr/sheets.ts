import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Month } from '../../../src/domain/dates/months';
import { spanOfMonths } from '../../../src/domain/dates/spans';
import { type Attendance, attendanceOf } from '../../../src/domain/hr/attendance';
import type { Revisions } from '../../../src/domain/hr/calls';
import { monthClosedError } from '../../../src/domain/hr/closedMonths';
import { standingOn } from '../../../src/domain/hr/status';
import type { CompanyContext } from '../core/context';
import { db, found } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { employedDuring, employeesOf, sheetOf } from './records';
import { isMonthClosed } from './staff';

interface Rewrite {
  month: Month;
  rewrite(attendance: Attendance): Attendance;
}

export async function refuseClosed(
  tx: Transaction,
  companyId: string,
  month: Month,
): Promise<void> {
  if (await isMonthClosed(companyId, month, tx)) {
    throw monthClosedError(month);
  }
}

/** Stores what changes in these people's open month: their sheets, their leaves and their status. */
export async function rewriteSheets(
  tx: Transaction,
  { company, today }: CompanyContext,
  employeeIds: string[],
  { month, rewrite }: Rewrite,
): Promise<Revisions> {
  await refuseClosed(tx, company.id, month);
  const [employees, sheets] = await Promise.all([
    tx.getAll(...employeeIds.map(id => employeesOf(company.id).doc(id))),
    tx.getAll(...employeeIds.map(id => sheetOf(company.id, month, id))),
  ]);

  const revisions: Revisions = {};
  employeeIds.forEach((employeeId, index) => {
    const before = found(employees[index]);
    const stored = sheets[index].data();
    const { employee, cells } = rewrite(attendanceOf(before, month, stored?.cells));
    const { leaves, sortKey } = employee;
    if (!isDeepStrictEqual(leaves, before.leaves)) {
      tx.update(employees[index].ref, { leaves, ...standingOn(employee, today) });
    }
    let revision = stored?.revision ?? 0;
    if (!isDeepStrictEqual(cells, stored?.cells)) {
      revision++;
      const { id, ref } = sheets[index];
      tx.set(ref, { id, employeeId, month, sortKey, cells, revision });
    }
    revisions[employeeId] = revision;
  });
  return revisions;
}

/** The same for everyone in the month. Each page is a transaction, and bears being repeated. */
export async function rewriteMonth(context: CompanyContext, work: Rewrite): Promise<void> {
  for await (const page of pagesOf(employedDuring(context.company.id, spanOfMonths(work.month)))) {
    const employeeIds = page.docs.map(({ id }) => id);
    await db.runTransaction(tx => rewriteSheets(tx, context, employeeIds, work));
  }
}
