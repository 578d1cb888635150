import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FloatingButton,
  type Option,
  PagedList,
  Screen,
  Segments,
  Toolbar,
} from '../../components';
import { useCompanyIfAny } from '../../context/CompanyContext';
import type { RecordRef } from '../../domain/records/RecordRef';
import { useCompanies } from '../../hooks/useCompanies';
import { useOpenCompany } from '../../hooks/useOpenCompany';
import type { ScreenProps } from '../../navigation/types';
import { UserButtons } from '../../navigation/UserButtons';
import { ActivityList } from './ActivityList';
import { ClientList } from './ClientList';
import { StrandedWork } from './StrandedWork';

type View = 'companies' | 'toDo' | 'activity';

export function CompaniesScreen({ navigation }: ScreenProps<'Companies'>): ReactElement {
  const { t } = useTranslation();
  const openId = useCompanyIfAny()?.id;
  const openCompany = useOpenCompany();
  const companies = useCompanies();
  const [view, setView] = useState<View>('companies');

  const views: Option<View>[] = [
    { value: 'companies', label: t('feed.clients.companies') },
    { value: 'toDo', label: t('feed.clients.toDo') },
    { value: 'activity', label: t('feed.activity') },
  ];
  const add = { label: t('companies.add'), onPress: () => navigation.navigate('AddCompany') };
  const join = (
    <Button
      variant="text"
      icon="ticket-confirmation-outline"
      label={t('firms.join.title')}
      onPress={() => navigation.navigate('Join')}
    />
  );

  function open(companyId: string, record?: RecordRef): void {
    if (companyId === openId) {
      navigation.goBack();
    }
    openCompany(companyId, record);
  }

  return (
    <Screen title={t('companies.title')} scroll={false} actions={<UserButtons />}>
      <StrandedWork companies={companies} />
      {companies.items.length === 0 ? (
        <PagedList
          list={companies}
          renderItem={() => null}
          empty={{
            icon: 'domain-plus',
            title: t('companies.addFirst'),
            message: t('companies.addFirstHint'),
            action: add,
          }}
          footer={join}
        />
      ) : (
        <>
          <Toolbar>
            <Segments options={views} value={view} onChange={setView} />
          </Toolbar>
          {view === 'activity' ? (
            <ActivityList onOpen={open} />
          ) : (
            <ClientList
              key={view}
              companies={companies}
              onlyToDo={view === 'toDo'}
              footer={join}
              onOpen={open}
            />
          )}
          {view === 'companies' && <FloatingButton {...add} />}
        </>
      )}
    </Screen>
  );
}
