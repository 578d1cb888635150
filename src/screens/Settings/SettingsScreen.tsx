import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firmSource } from '../../api/firms';
import { deletionRequestSource } from '../../api/settings';
import { ActionRow, Card, Screen, Section } from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { ImportSection } from '../Imports/ImportSection';
import { CompanySection } from './CompanySection';
import { PendingDeletion } from './PendingDeletion';
import { Preferences } from './Preferences';
import { ProfileCard } from './ProfileCard';
import { useSignOut } from './useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { id, firmId } = useProfile();
  const company = useCompanyIfAny();
  const firm = useLiveRecord(firmId ? firmSource(firmId) : null).value;
  const deletion = useLiveRecord(deletionRequestSource(id)).value;
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      {deletion && <PendingDeletion request={deletion} />}
      {company && <CompanySection />}
      {company && <ImportSection />}
      <Section title={t('settings.together')}>
        <Card divided>
          {firmId !== null && (
            <ActionRow
              icon="briefcase-outline"
              title={t('firms.firm.title')}
              subtitle={firm?.name}
              onPress={() => navigation.navigate('Firm')}
            />
          )}
          <ActionRow
            icon="ticket-confirmation-outline"
            title={t('firms.join.title')}
            subtitle={t('settings.joinHint')}
            onPress={() => navigation.navigate('Join')}
          />
        </Card>
      </Section>
      <Preferences />
      <Section title={t('settings.account')}>
        <Card divided>
          <ActionRow
            icon="logout"
            tone="neutral"
            title={t('account.signOut')}
            trailing={null}
            onPress={signOut}
          />
          <ActionRow
            icon="delete-outline"
            tone="negative"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('Deletion')}
          />
        </Card>
      </Section>
    </Screen>
  );
}
