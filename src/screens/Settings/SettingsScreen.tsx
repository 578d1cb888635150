import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Screen, Section } from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import type { ScreenProps } from '../../navigation/types';
import { ImportSection } from '../Imports/ImportSection';
import { CompanySection } from './CompanySection';
import { PendingDeletion } from './PendingDeletion';
import { Preferences } from './Preferences';
import { ProfileCard } from './ProfileCard';
import { TogetherSection } from './TogetherSection';
import { useSignOut } from './useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompanyIfAny();
  const deletion = useDeletionRequest();
  const signOut = useSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      {deletion && <PendingDeletion request={deletion} />}
      {company && <CompanySection />}
      {company && <ImportSection />}
      <TogetherSection />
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
