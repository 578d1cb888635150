import type { Transaction } from 'firebase-admin/firestore';
import { DEFAULT_LAYOUT } from '../../../src/domain/reports/layout';
import { companyCollection } from '../core/firestore';

const FIRST_REPORTS = { totals: { months: {} }, collection: {}, layout: DEFAULT_LAYOUT };

/** They exist from the start, since in the emulator a listener can miss its record's creation. */
export function createReports(tx: Transaction, companyId: string): void {
  for (const [name, report] of Object.entries(FIRST_REPORTS)) {
    tx.create(companyCollection<object>(companyId, 'reports').doc(name), report);
  }
}
