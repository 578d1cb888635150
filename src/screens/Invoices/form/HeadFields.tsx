import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { customerSource } from '../../../api/customers';
import { Card, DateField, DateInput, Row, SelectField } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import { useOpenDays } from '../../../hooks/useOpenDays';
import { CustomerField } from '../../Customers/CustomerField';
import { useSeriesChoice } from '../useSeriesChoice';
import { AddressNotices } from './AddressNotices';
import { changeDates } from './changeDates';
import type { InvoiceForm } from './InvoiceForm';

export function HeadFields({ form }: { form: InvoiceForm }): ReactElement {
  const { t } = useTranslation();
  const companyId = useCompany().id;
  const openDays = useOpenDays();
  const { control, setValue } = form;
  const [type, customerId, picked, issueDate] = useWatch({
    control,
    name: ['type', 'customerId', 'series', 'issueDate'],
  });
  const { options, series } = useSeriesChoice(type, picked);
  const customer = useLiveRecord(customerId ? customerSource(companyId, customerId) : null).value;

  useEffect(() => setValue('series', series), [series, setValue]);
  useEffect(() => {
    if (customer) {
      setValue('customerName', customer.name);
    }
  }, [customer, setValue]);

  return (
    <>
      <Card>
        <CustomerField
          control={control}
          name="customerId"
          onPick={({ name }) => setValue('customerName', name)}
        />
        <Row gap="xs" weights={[5, 8, 8]}>
          <SelectField
            control={control}
            name="series"
            label={t('invoices.series')}
            options={options}
          />
          <DateInput
            {...openDays}
            label={t('invoices.issueDate')}
            value={issueDate}
            onChange={day => changeDates(form, { issueDate: day })}
          />
          <DateField
            control={control}
            name="dueDate"
            label={t('invoices.dueDate')}
            min={issueDate}
          />
        </Row>
      </Card>
      {type === 'fiscal' && <AddressNotices customer={customer} />}
    </>
  );
}
