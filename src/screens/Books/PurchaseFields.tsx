import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AS_IF_TYPED,
  Card,
  DateField,
  Row,
  SelectField,
  SwitchField,
  Text,
  TextField,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { DEDUCTIBLE_PERCENTS, type Purchase } from '../../domain/books/purchase';
import type { PurchaseDetails, TypedPurchase } from '../../domain/books/purchaseSchemas';
import { useOpenDays } from '../../hooks/useOpenDays';
import { useToday } from '../../hooks/useToday';
import { SupplierSuggestions } from './SupplierSuggestions';
import { VatRates } from './VatRates';

interface FieldsProps {
  form: UseFormReturn<TypedPurchase, unknown, PurchaseDetails>;
}

export function PaperFields({ form: { control, watch, setValue } }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const openDays = useOpenDays();
  const [supplierName, fiscalCode] = watch(['supplierName', 'fiscalCode']);

  function fillFrom(earlier: Purchase): void {
    setValue('supplierName', earlier.supplierName, AS_IF_TYPED);
    setValue('fiscalCode', earlier.fiscalCode, AS_IF_TYPED);
  }

  return (
    <Card>
      <TextField
        control={control}
        name="supplierName"
        kind="name"
        label={t('books.purchase.supplierName')}
      />
      {!fiscalCode && <SupplierSuggestions typed={supplierName} onPick={fillFrom} />}
      <Row weights={[1, 1]}>
        <TextField
          control={control}
          name="fiscalCode"
          kind="code"
          label={t('books.purchase.fiscalCode')}
        />
        <TextField control={control} name="number" kind="code" label={t('books.purchase.number')} />
      </Row>
      <Row weights={[1, 1]} align="center">
        <DateField control={control} name="date" label={t('books.date')} {...openDays} />
        <SwitchField
          control={control}
          name="isTillReceipt"
          label={t('books.purchase.tillReceipt')}
        />
      </Row>
      <TextField control={control} name="description" label={t('books.purchase.description')} />
    </Card>
  );
}

export function AmountFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { vatPayer } = useCompany();
  const { control, watch } = form;
  const [date, gross] = watch(['date', 'gross']);
  const money = { control, kind: 'signedDecimal', suffix: 'lei' } as const;
  return (
    <Card>
      <Row weights={[1, 1]}>
        <TextField {...money} name="gross" label={t(vatPayer ? 'books.gross' : 'common.total')} />
        {vatPayer && <TextField {...money} name="vat" label={t('books.vat')} />}
      </Row>
      {vatPayer && (
        <>
          <FormProvider {...form}>
            <VatRates date={date || today} typedGross={gross} kind={money.kind} />
          </FormProvider>
          <SelectField
            control={control}
            name="deductiblePercent"
            label={t('books.purchase.deductibleVat')}
            options={DEDUCTIBLE_PERCENTS.map(value => ({
              value,
              label: t(`books.purchase.deductible.percent${value}`),
            }))}
          />
        </>
      )}
      <Text variant="caption" muted>
        {t('books.purchase.creditNoteHint')}
      </Text>
    </Card>
  );
}
