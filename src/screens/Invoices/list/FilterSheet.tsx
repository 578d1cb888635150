import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FilterFrame,
  Row,
  SegmentsField,
  SelectField,
  TextField,
  useField,
} from '../../../components';
import { type InvoiceFilter, NO_FILTER, STATUS_FILTERS } from '../../../domain/invoices/filter';
import { filterSchema } from '../../../domain/invoices/filterSchema';
import { INVOICE_TYPES } from '../../../domain/invoices/invoice';
import { amountAsTyped } from '../../../domain/money/bani';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { CustomerInput } from '../../Customers/CustomerInput';

interface FilterSheetProps {
  filter: InvoiceFilter;
  onApply(filter: InvoiceFilter): void;
  onClose(): void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [min, max] = [filter.min, filter.max].map(end => (end === null ? '' : amountAsTyped(end)));
  const { control, handleSubmit } = useSchemaForm(filterSchema, { ...filter, min, max });
  const customer = useField({ control, name: 'customerId' });
  const any = { value: null, label: t('common.all') };

  function apply(chosen: InvoiceFilter): void {
    onApply(chosen);
    onClose();
  }

  return (
    <FilterFrame onClear={() => apply(NO_FILTER)} onApply={handleSubmit(apply)} onClose={onClose}>
      <Card>
        <SegmentsField
          control={control}
          name="type"
          label={t('invoices.type')}
          options={[
            any,
            ...INVOICE_TYPES.map(value => ({ value, label: t(`invoices.list.types.${value}`) })),
          ]}
        />
        <SelectField
          control={control}
          name="status"
          label={t('invoices.list.status')}
          options={[
            any,
            ...STATUS_FILTERS.map(value => ({ value, label: t(`invoices.status.${value}`) })),
          ]}
        />
        <CustomerInput
          value={customer.value}
          onChange={({ id }) => customer.onChange(id)}
          onClear={() => customer.onChange(null)}
        />
        <Row weights={[1, 1]}>
          <DateField control={control} name="from" label={t('invoices.list.from')} clearable />
          <DateField control={control} name="to" label={t('common.to')} clearable />
        </Row>
        <Row weights={[1, 1]}>
          <TextField
            control={control}
            name="min"
            kind="decimal"
            suffix="lei"
            label={t('invoices.list.min')}
          />
          <TextField
            control={control}
            name="max"
            kind="decimal"
            suffix="lei"
            label={t('invoices.list.max')}
          />
        </Row>
      </Card>
    </FilterFrame>
  );
}
