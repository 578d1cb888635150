import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton, PagedList, Screen, SearchBox, Toolbar } from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import { sortedByName } from '../../domain/text/fold';
import { matchesSearch } from '../../domain/text/searchKeys';
import { useCompanies } from '../../hooks/useCompanies';
import { useOpenCompany } from '../../hooks/useOpenCompany';
import type { ScreenProps } from '../../navigation/types';
import { CompanyCard } from './CompanyCard';

export function CompaniesScreen({ navigation }: ScreenProps<'Companies'>): ReactElement {
  const { t } = useTranslation();
  const openId = useCompanyIfAny()?.id;
  const openCompany = useOpenCompany();
  const companies = useCompanies();
  const [search, setSearch] = useState('');

  const sorted = useMemo(() => sortedByName(companies.items), [companies.items]);
  const items = sorted.filter(({ name, fiscalCode }) =>
    matchesSearch(search, name, fiscalCode, `RO${fiscalCode}`),
  );
  const add = { label: t('companies.add'), onPress: () => navigation.navigate('AddCompany') };

  return (
    <Screen title={t('companies.title')} scroll={false}>
      {sorted.length > 0 && (
        <Toolbar>
          <SearchBox value={search} onChange={setSearch} placeholder={t('companies.search')} />
        </Toolbar>
      )}
      <PagedList
        list={{ ...companies, items }}
        renderItem={company => (
          <CompanyCard
            company={company}
            isOpen={company.id === openId}
            onPress={() => (company.id === openId ? navigation.goBack() : openCompany(company.id))}
          />
        )}
        empty={
          sorted.length > 0
            ? { icon: 'magnify', message: t('common.noResults') }
            : {
                icon: 'domain-plus',
                title: t('companies.addFirst'),
                message: t('companies.addFirstHint'),
                action: add,
              }
        }
      />
      {sorted.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
