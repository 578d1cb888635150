import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../components';
import { vatRatesOn, vatWithin } from '../../domain/books/amounts';
import type { Day } from '../../domain/dates/days';
import { amountAsTyped } from '../../domain/money/bani';
import { amountSchema, typedAmount } from '../../domain/money/schemas';

const typed = typedAmount(amountSchema);

interface VatShortcutsProps {
  date: Day;
  typedGross: string;
  typedVat: string;
  onPick(typedVat: string): void;
}

/** Works out the VAT inside a total, at one of the rates in force on its date. */
export function VatShortcuts({
  date,
  typedGross,
  typedVat,
  onPick,
}: VatShortcutsProps): ReactElement | null {
  const { t } = useTranslation();
  const gross = typed.safeParse(typedGross).data;
  const vat = typed.safeParse(typedVat).data;
  if (!gross) {
    return null;
  }
  return (
    <Row wrap>
      {vatRatesOn(date).map(rate => (
        <Chip
          key={rate}
          label={rate === 0 ? t('books.noVat') : `${rate}%`}
          selected={vat === vatWithin(gross, rate)}
          onPress={() => onPick(amountAsTyped(vatWithin(gross, rate)))}
        />
      ))}
    </Row>
  );
}
