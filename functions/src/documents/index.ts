import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { callable } from '../core/callable';
import { daily } from '../core/daily';

export const documents = callable('documents');

// A request holds its whole file in memory several times over. Callers prove who they are with a
// token, never a cookie, so any origin may ask.
export const media = onRequest(
  { cors: true, memory: '1GiB', concurrency: 6, timeoutSeconds: 300 },
  async (request, response) => (await import('./media/endpoint')).serveMedia(request, response),
);

// Retried, so that a reading which finds every instance busy waits its turn.
export const readUploadedDocument = onDocumentCreated(
  { document: 'readings/{id}', memory: '2GiB', concurrency: 1, timeoutSeconds: 540, retry: true },
  async ({ params }) => (await import('./runReading')).runReading(params.id),
);

export const sweepReadings = onSchedule('every 10 minutes', async () =>
  (await import('./readings')).failOverdueReadings(Date.now()),
);

export const sweepFiles = daily('03:30', async now =>
  (await import('./media/removeFile')).sweepLooseFiles(now),
);
