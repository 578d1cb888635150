import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { AllRecordsSection } from './AllRecordsSection';
import { MonthSection } from './MonthSection';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('exports.title')} subtitle={useCompany().name}>
      <MonthSection />
      <AllRecordsSection />
    </Screen>
  );
}
