import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { markAllRead, markRead } from '../../api/notifications';
import { HeaderButton, PagedList, Screen } from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import { useFirebase } from '../../context/ServicesContext';
import type { Notification } from '../../domain/notifications/notification';
import { useOpenCompany } from '../../hooks/useOpenCompany';
import { useTask } from '../../hooks/useTask';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { NotificationCard } from './NotificationCard';
import { useNotifications } from './useNotifications';
import { useUnreadNotificationCount } from './useUnreadNotificationCount';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const userId = useProfile().id;
  const openId = useCompanyIfAny()?.id;
  const openCompany = useOpenCompany();
  const openRecord = useOpenRecord();
  const task = useTask();
  const notifications = useNotifications();
  const hasUnread = useUnreadNotificationCount() > 0;

  function open(notification: Notification): void {
    const { companyId, subject, read } = notification;
    if (!read) {
      markRead(firebase, userId, notification);
    }
    if (companyId === openId) {
      openRecord(subject);
    } else {
      openCompany(companyId, subject);
    }
  }

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        hasUnread && (
          <HeaderButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            onPress={() => task.run(() => markAllRead(firebase, userId))}
          />
        )
      }
    >
      <PagedList
        list={notifications}
        renderItem={each => <NotificationCard notification={each} onPress={() => open(each)} />}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.empty'),
        }}
      />
    </Screen>
  );
}
