import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, DetailRow, Notice, Screen, TextField } from '../../components';
import { formatDay } from '../../domain/dates/format';
import { formatIn, purchaseOf, typedRateSchema } from '../../domain/efactura/received';
import { formatLei } from '../../domain/money/bani';
import { decimalAsTyped } from '../../domain/money/decimals';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';

/** Comes before the purchase form, for an e-Factura that is not in lei. */
export function ExchangeRateScreen({
  navigation,
  route,
}: ScreenProps<'ExchangeRate'>): ReactElement {
  const { t } = useTranslation();
  const { documentId, summary } = route.params;
  const { currency, date, gross, exchangeRate } = summary;
  const { control, handleSubmit, watch } = useSchemaForm(typedRateSchema, {
    rate: decimalAsTyped(exchangeRate ?? ''),
  });
  const { data: typed } = typedRateSchema.safeParse(watch());
  const inLei = typed && purchaseOf(summary, typed.rate);
  const submit = handleSubmit(({ rate }) =>
    navigation.replace('PurchaseForm', { documentId, prefill: purchaseOf(summary, rate) }),
  );

  return (
    <Screen
      title={t('efactura.rate.title')}
      subtitle={summary.supplier.name}
      footer={<Button label={t('common.continue')} onPress={submit} />}
    >
      <Notice message={t('efactura.rate.why', { currency, date: formatDay(date) })} />
      <Card>
        <TextField
          control={control}
          name="rate"
          label={t('efactura.rate.label', { currency })}
          kind="decimal"
          suffix="lei"
          onSubmit={submit}
        />
      </Card>
      <Card>
        <DetailRow label={t('efactura.rate.total')} value={formatIn(currency, gross)} />
        <DetailRow label={t('efactura.view.vatInLei')} value={inLei && formatLei(inLei.vat)} />
        <DetailRow
          strong
          label={t('efactura.rate.inLei')}
          value={inLei && formatLei(inLei.gross)}
        />
      </Card>
    </Screen>
  );
}
