import type { ReactElement } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DateField, Row, SegmentsField, SelectField, TextField } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { EVENT_SHAPES, type EventDetails, hasVat, type TypedEvent } from '../../domain/books/event';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenDays } from '../../hooks/useOpenDays';
import { accountOptions } from './accountOptions';
import { VatRates } from './VatRates';
import { wageMonthOptions } from './wageMonthOptions';

interface EventFieldsProps {
  form: UseFormReturn<TypedEvent, unknown, EventDetails>;
}

export function EventFields({ form }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openDays = useOpenDays();
  const { control, watch } = form;
  const { kind, date, amount } = watch();
  const { accounts, extras } = EVENT_SHAPES[kind];
  const withVat = hasVat(kind, useCompany().vatPayer);
  const AccountField = accounts.length > 2 ? SelectField : SegmentsField;
  const money = {
    control,
    kind: kind === 'openingBalance' ? 'signedDecimal' : 'decimal',
    suffix: 'lei',
  } as const;

  return (
    <Card>
      {accounts.length > 1 && (
        <AccountField
          control={control}
          name="account"
          label={t('books.event.account')}
          options={accountOptions(t, accounts)}
        />
      )}
      <Row weights={[1, 1]}>
        <TextField {...money} name="amount" label={t(withVat ? 'books.gross' : 'books.amount')} />
        {withVat && <TextField {...money} name="vat" label={t('books.vat')} />}
      </Row>
      {withVat && (
        <FormProvider {...form}>
          <VatRates date={date} typedGross={amount} kind={money.kind} />
        </FormProvider>
      )}
      {extras.includes('byCard') && (
        <TextField
          {...money}
          name="byCard"
          label={t('books.event.byCard')}
          hint={t('books.event.byCardHint')}
        />
      )}
      <DateField control={control} name="date" label={t('books.date')} {...openDays} />
      {extras.includes('wageMonth') ? (
        <SelectField
          control={control}
          name="wageMonth"
          label={t('books.event.wageMonth')}
          options={wageMonthOptions(date, language)}
        />
      ) : (
        <TextField control={control} name="note" label={t('books.event.note')} />
      )}
    </Card>
  );
}
