import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AS_IF_TYPED, Chip, Row, SwitchRow } from '../../components';
import { vatRatesOn, vatWithin } from '../../domain/books/amounts';
import { amountSoFar, soleRateOf } from '../../domain/books/rates';
import type { Day } from '../../domain/dates/days';
import { amountAsTyped } from '../../domain/money/bani';
import { RatePartFields, type RatePartFieldsProps, type TypedVat } from './RatePartFields';

interface VatRatesProps extends Pick<RatePartFieldsProps, 'kind'> {
  date: Day;
  typedGross: string;
}

/** Works out the VAT inside a form's total: at one of the rates in force on its date, or by parts. */
export function VatRates({ date, typedGross, kind }: VatRatesProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<TypedVat>();
  const [typedVat, parts] = useWatch({ control, name: ['vat', 'rates'] });
  const [gross, vat] = [typedGross, typedVat].map(amountSoFar);
  const isSplit = parts.length > 0;
  const needsSplit = !isSplit && gross !== 0 && soleRateOf({ date, gross, vat }) === null;

  function split(isOn: boolean): void {
    setValue('rates', isOn ? vatRatesOn(date).map(rate => ({ rate, gross: '', vat: '' })) : []);
  }

  return (
    <>
      {!isSplit && gross !== 0 && (
        <Row wrap>
          {vatRatesOn(date).map(rate => (
            <Chip
              key={rate}
              label={rate === 0 ? t('books.noVat') : `${rate}%`}
              selected={typedVat !== '' && vat === vatWithin(gross, rate)}
              onPress={() => setValue('vat', amountAsTyped(vatWithin(gross, rate)), AS_IF_TYPED)}
            />
          ))}
        </Row>
      )}
      <SwitchRow
        label={t('books.rates.several')}
        hint={needsSplit ? t('books.rates.needed') : undefined}
        value={isSplit}
        onChange={split}
      />
      {parts.map(({ rate }, index) => (
        <RatePartFields key={rate} rate={rate} index={index} kind={kind} />
      ))}
    </>
  );
}
