import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Segments, Toolbar } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { ReceivedList } from './ReceivedList';
import { ToSubmitList } from './ToSubmitList';

const VIEWS = ['toSubmit', 'received'] as const;

export function EfacturaScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('toSubmit');
  const options = VIEWS.map(value => ({ value, label: t(`efactura.views.${value}`) }));
  return (
    <Screen title={t('efactura.title')} subtitle={useCompany().name} scroll={false}>
      <Toolbar>
        <Segments options={options} value={view} onChange={setView} />
      </Toolbar>
      {view === 'toSubmit' ? <ToSubmitList /> : <ReceivedList />}
    </Screen>
  );
}
