import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, HeaderButton } from '../components';
import { useProfile } from '../context/ProfileContext';
import { useUnreadNotificationCount } from '../screens/Notifications/useUnreadNotificationCount';
import { useAppNavigation } from './useAppNavigation';

/** A header's bell and avatar. */
export function UserButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { displayName } = useProfile();
  const unread = useUnreadNotificationCount();
  return (
    <>
      <HeaderButton
        icon="bell-outline"
        label={t('notifications.title')}
        count={unread}
        onPress={() => navigation.navigate('Notifications')}
      />
      <Avatar
        onBand
        name={displayName}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
