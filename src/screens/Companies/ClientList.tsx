import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, SearchBox, Toolbar } from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import type { Company } from '../../domain/companies/company';
import { sortedByName } from '../../domain/text/fold';
import { matchesSearch } from '../../domain/text/searchKeys';
import type { LiveList } from '../../hooks/liveState';
import { CompanyCard } from './CompanyCard';
import { useClients } from './useClients';

interface ClientListProps {
  companies: LiveList<Company>;
  onlyToDo: boolean;
  footer: ReactElement;
  onOpen(companyId: string): void;
}

export function ClientList({ companies, onlyToDo, footer, onOpen }: ClientListProps): ReactElement {
  const { t } = useTranslation();
  const openId = useCompanyIfAny()?.id;
  const [search, setSearch] = useState('');
  const sorted = useMemo(() => sortedByName(companies.items), [companies.items]);
  const items = sorted.filter(({ name, fiscalCode }) =>
    matchesSearch(search, name, fiscalCode, `RO${fiscalCode}`),
  );
  const clients = useClients({ ...companies, items }, onlyToDo);
  return (
    <>
      {!onlyToDo && (
        <Toolbar>
          <SearchBox value={search} onChange={setSearch} placeholder={t('companies.search')} />
        </Toolbar>
      )}
      <PagedList
        list={clients}
        renderItem={client => (
          <CompanyCard
            company={client}
            isOpen={client.id === openId}
            onPress={() => onOpen(client.id)}
          />
        )}
        empty={
          onlyToDo
            ? { icon: 'check-circle-outline', message: t('feed.clients.nothingToDo') }
            : { icon: 'magnify', message: t('common.noResults') }
        }
        footer={!onlyToDo && footer}
      />
    </>
  );
}
