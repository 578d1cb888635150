import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { AgeSection } from './AgeSection';
import { CollectedSection } from './CollectedSection';
import { useCollectionTotals } from './useCollectionTotals';

export function ReceiptsReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useCompany();
  const live = useCollectionTotals();
  return (
    <Screen title={t('receipts.report.title')} subtitle={name}>
      <Loaded live={live}>
        {totals => (
          <>
            <CollectedSection totals={totals} />
            <AgeSection totals={totals} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
