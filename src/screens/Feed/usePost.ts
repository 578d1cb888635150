import { postSource, postsSource } from '../../api/feed';
import { useCompany } from '../../context/CompanyContext';
import { type MaybePending, postsAfter, type WaitingChange } from '../../domain/feed/changes';
import type { Post } from '../../domain/feed/post';
import type { LiveValue } from '../../hooks/liveState';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';

/** A post with its waiting changes. Offline, one never opened before comes from the saved feed. */
export function usePost(postId: string, changes: WaitingChange[]): LiveValue<MaybePending<Post>> {
  const companyId = useCompany().id;
  const live = useLiveRecord(postSource(companyId, postId));
  const savedFeed = useLiveList(live.status === 'failed' ? postsSource(companyId) : null);
  const known = live.value ? [live.value] : savedFeed.items.filter(({ id }) => id === postId);
  return { ...live, value: postsAfter(known, changes)[0] ?? null };
}
