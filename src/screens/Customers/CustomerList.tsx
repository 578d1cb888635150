import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, FloatingButton, Row, SearchBox, Toolbar } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ImportButton } from '../Imports/ImportButton';
import { CustomerResults } from './CustomerResults';

/** The customers' part of the invoicing tab. */
export function CustomerList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const add = (): void => navigation.navigate('CustomerForm');

  return (
    <>
      <Toolbar>
        <Row weights={[1, 0]}>
          <SearchBox value={search} onChange={setSearch} placeholder={t('customers.search')} />
          <ImportButton list="customers" />
        </Row>
        <Row justify="between" wrap>
          <Chip
            label={t('customers.archivedOnes')}
            selected={archived}
            onPress={() => setArchived(!archived)}
          />
          <Button
            variant="text"
            icon="shield-search"
            label={t('register.open')}
            onPress={() => navigation.navigate('CompanyCheck')}
          />
        </Row>
      </Toolbar>
      <CustomerResults
        search={search}
        archived={archived}
        onPick={({ id }) => navigation.navigate('Customer', { id })}
        onAdd={add}
      />
      <FloatingButton label={t('customers.add')} onPress={add} />
    </>
  );
}
