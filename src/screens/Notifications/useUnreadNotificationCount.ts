import { unreadNotificationsSource } from '../../api/notifications';
import { useProfile } from '../../context/ProfileContext';
import { useLiveList } from '../../hooks/useLiveList';

export function useUnreadNotificationCount(): number {
  return useLiveList(unreadNotificationsSource(useProfile().id)).items.length;
}
