import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row, TextInput, useField } from '../../components';
import { vatWithin } from '../../domain/books/amounts';
import { amountSoFar, type TypedRatePart } from '../../domain/books/rates';
import type { VatRate } from '../../domain/invoices/vat';
import { amountAsTyped, sumOf } from '../../domain/money/bani';

/** The fields that the forms of a purchase and of a sale have in common. */
export interface TypedVat {
  vat: string;
  rates: TypedRatePart[];
}

export interface RatePartFieldsProps {
  rate: VatRate;
  index: number;
  kind: 'decimal' | 'signedDecimal';
}

/** A rate's VAT follows its total, and can then be corrected to the paper's own rounding. */
export function RatePartFields({ rate, index, kind }: RatePartFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, setValue, trigger } = useFormContext<TypedVat>();
  const { isSubmitted } = formState;
  const gross = useField({ control, name: `rates.${index}.gross` });
  const vat = useField({ control, name: `rates.${index}.vat` });

  function typeVat(typed: string): void {
    vat.onChange(typed);
    const total = sumOf(getValues('rates'), part => amountSoFar(part.vat));
    setValue('vat', amountAsTyped(total));
    // Parts that do not add up are reported under the total, which has to be checked again.
    if (isSubmitted) {
      trigger();
    }
  }

  function typeGross(typed: string): void {
    gross.onChange(typed);
    typeVat(amountAsTyped(vatWithin(amountSoFar(typed), rate)));
  }

  return (
    <Row weights={[1, 1]}>
      <TextInput
        ref={gross.ref}
        kind={kind}
        suffix="lei"
        label={t('books.rates.gross', { rate })}
        value={String(gross.value)}
        error={gross.error}
        onChange={typeGross}
      />
      {rate !== 0 && (
        <TextInput
          ref={vat.ref}
          kind={kind}
          suffix="lei"
          label={t('books.rates.vat', { rate })}
          value={String(vat.value)}
          error={vat.error}
          onChange={typeVat}
        />
      )}
    </Row>
  );
}
