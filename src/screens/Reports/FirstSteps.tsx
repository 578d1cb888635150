import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { firmId, ownerUserId } = useCompany();
  const isOwner = useProfile().id === ownerUserId;
  return (
    <Section title={t('reports.firstSteps.title')}>
      <Card divided>
        <ActionRow
          icon="receipt-text-plus-outline"
          title={t('reports.firstSteps.invoice')}
          subtitle={t('reports.firstSteps.invoiceHint')}
          onPress={() => navigation.navigate('InvoiceForm')}
        />
        <ActionRow
          icon="flag-outline"
          title={t('reports.firstSteps.opening')}
          subtitle={t('reports.firstSteps.openingHint')}
          onPress={() => navigation.navigate('BookEventForm', { kind: 'openingBalance' })}
        />
        {isOwner && !firmId && (
          <ActionRow
            icon="briefcase-outline"
            title={t('reports.firstSteps.accountant')}
            subtitle={t('reports.firstSteps.accountantHint')}
            onPress={() => navigation.navigate('Join')}
          />
        )}
      </Card>
    </Section>
  );
}
