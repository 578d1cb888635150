import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DetailRow, SelectInput, Sheet, Text, useToast } from '../../../components';
import { formatDay } from '../../../domain/dates/format';
import { movedTo } from '../../../domain/invoices/compose';
import type { Invoice } from '../../../domain/invoices/invoice';
import { useCall } from '../../../hooks/useCall';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FirstNumberNotice } from '../FirstNumberNotice';
import { useSeriesChoice } from '../useSeriesChoice';

interface ConvertSheetProps {
  proforma: Invoice;
  onClose(): void;
}

export function ConvertSheet({ proforma, onClose }: ConvertSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const convert = useCall('invoices', 'convert');
  const [picked, setPicked] = useState('');
  const { options, series, firstNumber } = useSeriesChoice('fiscal', picked);
  const { issueDate, dueDate } = movedTo(useToday(), proforma);

  const submit = (): Promise<void> =>
    convert.run({ invoiceId: proforma.id, series }, ({ id, fullNumber }) => {
      toast.success(t('invoices.issued', { number: fullNumber }));
      onClose();
      navigation.replace('Invoice', { id });
    });

  return (
    <Sheet
      visible
      title={t('invoices.convert.title', { number: proforma.fullNumber })}
      onClose={onClose}
      footer={
        <Button
          label={t('invoices.steps.convert')}
          busy={convert.busy}
          disabled={series === ''}
          onPress={submit}
        />
      }
    >
      <Card>
        <SelectInput
          label={t('invoices.series')}
          options={options}
          value={series}
          onChange={setPicked}
        />
        <DetailRow label={t('invoices.issueDate')} value={formatDay(issueDate)} />
        <DetailRow label={t('invoices.dueDate')} value={formatDay(dueDate)} />
      </Card>
      {firstNumber !== null && <FirstNumberNotice number={firstNumber} onLeave={onClose} />}
      <Text variant="detail" muted>
        {t('invoices.convert.hint')}
      </Text>
    </Sheet>
  );
}
