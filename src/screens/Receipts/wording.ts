import type { TFunction } from 'i18next';
import type { BadgeProps } from '../../components';
import { formatNumber } from '../../domain/companies/series';
import type { Receipt } from '../../domain/receipts/receipt';

/** An ordinary payment has none. */
export function badgeOf(
  t: TFunction,
  { kind, isReversed, bookedAt }: Receipt,
): BadgeProps | undefined {
  if (bookedAt === null) {
    return { label: t('common.pending'), tone: 'warning' };
  }
  if (isReversed) {
    return { label: t('receipts.reversed'), tone: 'neutral' };
  }
  return kind === 'refund' || kind === 'reversal'
    ? { label: t(`receipts.kinds.${kind}`), tone: 'info' }
    : undefined;
}

export function describeMethod(t: TFunction, { method, cashReceipt }: Receipt): string {
  return cashReceipt
    ? t('receipts.cashReceipt', { number: formatNumber(cashReceipt) })
    : t(method === 'cash' ? 'receipts.methods.cash' : 'receipts.methods.bank');
}
