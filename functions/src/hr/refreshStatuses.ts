import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import type { Instant } from '../../../src/domain/dates/days';
import type { Employee } from '../../../src/domain/hr/employee';
import { standingOn } from '../../../src/domain/hr/status';
import { acrossCompanies, db } from '../core/firestore';
import { pagesOf } from '../core/pages';

/** Moves on the status of those whose leave or contract has started or ended since the last run. */
export async function refreshStatuses(now: Instant): Promise<void> {
  const today = dayInBucharest(now);
  const due = acrossCompanies<Employee>('employees').where('statusChangesOn', '<=', today);
  for await (const page of pagesOf(due)) {
    await db.runTransaction(async tx => {
      for (const document of await tx.getAll(...page.docs.map(({ ref }) => ref))) {
        const employee = document.data();
        if (employee) {
          tx.update(document.ref, { ...standingOn(employee, today) });
        }
      }
    });
  }
}
