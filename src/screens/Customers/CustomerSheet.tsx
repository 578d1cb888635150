import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SearchBox, Sheet, Toolbar } from '../../components';
import type { Customer } from '../../domain/customers/customer';
import { customerAsTyped, customerFormSchema, knownFromSearch } from '../../domain/customers/form';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CustomerForm } from './CustomerForm';
import { CustomerResults } from './CustomerResults';

interface CustomerSheetProps {
  canAdd: boolean;
  onPick(customer: Customer): void;
  onClose(): void;
}

/** One sheet turns from the list into the form, since iOS cannot swap one modal for another. */
export function CustomerSheet({ canAdd, onPick, onClose }: CustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const create = useCall('customers', 'create');
  const form = useSchemaForm(customerFormSchema, customerAsTyped({}));
  const { isDirty } = form.formState;
  const submit = form.handleSubmit(details => create.run(details, onPick));

  function startAdding(): void {
    form.reset(customerAsTyped(knownFromSearch(search)));
    setAdding(true);
  }

  return isAdding ? (
    <Sheet
      visible
      title={t('customers.add')}
      dirty={isDirty}
      footer={<Button label={t('customers.save')} busy={create.busy} onPress={submit} />}
      onClose={() => setAdding(false)}
    >
      <CustomerForm form={form} />
    </Sheet>
  ) : (
    <Sheet
      visible
      title={t('customers.choose')}
      scroll={false}
      footer={
        canAdd && (
          <Button variant="tonal" icon="plus" label={t('customers.add')} onPress={startAdding} />
        )
      }
      onClose={onClose}
    >
      <Toolbar>
        <SearchBox value={search} onChange={setSearch} placeholder={t('customers.search')} />
      </Toolbar>
      <CustomerResults search={search} onPick={onPick} />
    </Sheet>
  );
}
