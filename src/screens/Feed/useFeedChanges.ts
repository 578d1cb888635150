import { useProfile } from '../../context/ProfileContext';
import type { FeedChange, WaitingChange } from '../../domain/feed/changes';
import { useOutbox } from '../../hooks/useOutbox';
import { useTask } from '../../hooks/useTask';

/** What the user has done in this feed and the server has yet to get, oldest first. */
export function useWaitingChanges(): WaitingChange[] {
  const userId = useProfile().id;
  return useOutbox('feedChange')
    .items.filter(({ problem }) => problem === null)
    .map(({ payload, queuedAt }) => ({ ...payload, userId, queuedAt }));
}

/** `onQueued` runs once the change is safe on the phone, online or not. */
export function useQueueChange(): (change: FeedChange, onQueued?: () => void) => Promise<void> {
  const outbox = useOutbox('feedChange');
  const task = useTask();
  return (change, onQueued) => task.run(() => outbox.add(change), onQueued);
}
