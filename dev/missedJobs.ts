import { failOverdueReadings } from '../functions/src/documents/readings';
import { refreshStatuses } from '../functions/src/hr/refreshStatuses';
import { sendReminders } from '../functions/src/notifications/reminders';
import { sweepPayments } from '../functions/src/receipts/book';
import type { Instant } from '../src/domain/dates/days';

const JOBS = [sweepPayments, sendReminders, refreshStatuses, failOverdueReadings];

/** The emulator keeps no schedule. These are the scheduled jobs whose work shows in the app. */
export async function runMissedJobs(now: Instant): Promise<void> {
  for (const job of JOBS) {
    await job(now);
  }
}
