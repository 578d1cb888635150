import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { firmSource } from '../../api/firms';
import { ActionRow, Card, Section } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TogetherSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { firmId } = useProfile();
  const firm = useLiveRecord(firmId ? firmSource(firmId) : null).value;

  return (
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
        {firmId === null && (
          <ActionRow
            icon="briefcase-plus-outline"
            title={t('firms.create.title')}
            subtitle={t('firms.create.hint')}
            onPress={() => navigation.navigate('NewFirm')}
          />
        )}
      </Card>
    </Section>
  );
}
