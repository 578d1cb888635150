import { notificationsSource } from '../../api/notifications';
import { useProfile } from '../../context/ProfileContext';
import {
  type Description,
  MAX_NOTIFICATIONS,
  type Notification,
} from '../../domain/notifications/notification';
import type { LiveList } from '../../hooks/liveState';
import { useAcrossCompanies } from '../../hooks/useAcrossCompanies';
import { useLiveList } from '../../hooks/useLiveList';

export type DescribedNotification = Notification & Description;

/** The user's live notifications, each shown once the server has said what it is about. */
export function useNotifications(): LiveList<DescribedNotification> {
  const list = useLiveList(notificationsSource(useProfile().id));
  const ids = list.items.map(({ id }) => id);
  const count = ids.length;
  const { value: descriptions, ...described } = useAcrossCompanies(
    'notifications',
    'describe',
    count > 0 ? { count } : null,
    ids,
  );
  const items = list.items.flatMap(notification => {
    const description = descriptions?.find(({ id }) => id === notification.id);
    return description ? { ...notification, ...description } : [];
  });
  const hasMore = list.hasMore && count < MAX_NOTIFICATIONS && items.length === count;
  return { ...list, ...(count > 0 && described), items, hasMore };
}
