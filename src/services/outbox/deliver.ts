import { isPassing, problemOf } from '../../domain/errors/AppError';
import type { OutboxStore } from '../../store/outboxStore';
import type { SessionStore } from '../../store/sessionStore';
import { backoffMs } from '../backoff';
import type { Services } from '../Services';
import { type OutboxItem, send } from './items';

/** Sends a user's outbox in order while they are signed in and online. Returns how to stop. */
export function deliverOutbox(
  services: Services,
  session: SessionStore,
  outbox: OutboxStore,
  userId: string,
): () => void {
  const { remove, setProblem, setProgress } = outbox.getState();
  let isStopped = false;
  let isSending = false;
  let failures = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function maySend(): boolean {
    const { online, user } = session.getState();
    return !isStopped && online && user?.id === userId;
  }

  /** False when the item keeps its place in the queue, for another try. */
  async function settle(item: OutboxItem): Promise<boolean> {
    const { sequence, companyId } = item;
    try {
      await send(item, {
        ...services,
        userId,
        companyId,
        onProgress: done => setProgress(sequence, done),
      });
      await remove(sequence);
    } catch (error) {
      const problem = problemOf(error);
      if (isPassing(problem) || problem.code === 'common.signedOut' || !maySend()) {
        return false;
      }
      await setProblem(sequence, problem);
    }
    return true;
  }

  async function sendNext(): Promise<void> {
    const item = outbox.getState().items.find(({ problem }) => problem === null);
    if (!item || isSending || !maySend()) {
      return;
    }
    clearTimeout(retryTimer);
    isSending = true;
    // A disk too full to note a refusal must not stop the queue.
    const isSettled = await settle(item).catch(() => true);
    isSending = false;
    if (isSettled) {
      failures = 0;
      await sendNext();
    } else if (maySend()) {
      retryTimer = setTimeout(sendNext, backoffMs(failures++));
    }
  }

  const subscriptions = [outbox.subscribe(sendNext), session.subscribe(sendNext)];
  sendNext();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
