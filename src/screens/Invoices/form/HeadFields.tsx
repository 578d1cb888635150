import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { customerSource } from '../../../api/customers';
import { Card, DateField, DateInput, Row, SelectField } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import { useOpenDays } from '../../../hooks/useOpenDays';
import { CustomerField } from '../../Customers/CustomerField';
import { FirstNumberNotice } from '../FirstNumberNotice';
import { useSeriesChoice } from '../useSeriesChoice';
import { AddressNotices } from './AddressNotices';
import { changeDates } from './changeDates';
import type { InvoiceForm } from './types';

const LETTERS_BESIDE_DATES = 3;

export function HeadFields({ form }: { form: InvoiceForm }): ReactElement {
  const { t } = useTranslation();
  const companyId = useCompany().id;
  const openDays = useOpenDays();
  const { control, setValue } = form;
  const [type, customerId, picked, issueDate] = useWatch({
    control,
    name: ['type', 'customerId', 'series', 'issueDate'],
  });
  const { options, series, firstNumber } = useSeriesChoice(type, picked);
  const customer = useLiveRecord(customerId ? customerSource(companyId, customerId) : null).value;

  useEffect(() => setValue('series', series), [series, setValue]);
  useEffect(() => {
    if (customer) {
      setValue('customerName', customer.name);
    }
  }, [customer, setValue]);

  const isSeriesShort = options.every(({ label }) => label.length <= LETTERS_BESIDE_DATES);
  const seriesField = (
    <SelectField control={control} name="series" label={t('invoices.series')} options={options} />
  );

  return (
    <>
      <Card>
        <CustomerField
          control={control}
          name="customerId"
          onPick={({ name }) => setValue('customerName', name)}
        />
        {!isSeriesShort && seriesField}
        <Row gap="xs" weights={[5, 8, 8]}>
          {isSeriesShort && seriesField}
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
      {type === 'fiscal' && firstNumber !== null && <FirstNumberNotice number={firstNumber} />}
    </>
  );
}
