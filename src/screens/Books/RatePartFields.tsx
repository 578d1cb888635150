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

  const inputs = [
    { field: gross, label: t('books.rates.gross', { rate }), onChange: typeGross },
    { field: vat, label: t('books.rates.vat', { rate }), onChange: typeVat },
  ];
  return (
    <Row weights={[1, 1]}>
      {inputs.slice(0, rate ? 2 : 1).map(({ field: { ref, value, error }, label, onChange }) => (
        <TextInput
          key={label}
          ref={ref}
          kind={kind}
          suffix="lei"
          label={label}
          value={String(value)}
          error={error}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}
