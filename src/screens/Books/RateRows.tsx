import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components';
import type { RatePart } from '../../domain/books/rates';
import { formatLei } from '../../domain/money/bani';

export function RateRows({ rates }: { rates: RatePart[] }): ReactElement[] {
  const { t } = useTranslation();
  return rates.map(({ rate, gross }) => (
    <DetailRow key={rate} label={t('books.rates.gross', { rate })} value={formatLei(gross)} />
  ));
}
