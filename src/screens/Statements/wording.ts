import type { TFunction } from 'i18next';
import { formatMonth } from '../../domain/dates/format';
import { formatAmount, formatLei, LEI } from '../../domain/money/bani';
import { type Match, partsOf } from '../../domain/statements/match';
import type { Movement } from '../../domain/statements/movement';
import { dotted } from '../../domain/text/dotted';
import type { Language } from '../../domain/text/language';

export function formatMoney({ amount, currency }: Movement): string {
  return currency === LEI ? formatLei(amount) : `${formatAmount(amount)} ${currency}`;
}

export function nameOfMatch(t: TFunction, match: Match): string {
  return match.kind === 'event'
    ? t(`books.events.kinds.${match.event}.name`)
    : t(`statements.kinds.${match.kind}.name`);
}

export function hintOfMatch(t: TFunction, match: Match): string {
  return match.kind === 'event'
    ? t(`books.events.kinds.${match.event}.hint`)
    : t(`statements.kinds.${match.kind}.hint`);
}

export function describeMatch(t: TFunction, match: Match, language: Language): string {
  const labels = partsOf(match).map(({ label }) => label);
  const month = match.kind === 'event' && match.wageMonth && formatMonth(match.wageMonth, language);
  const surplus = match.kind === 'invoices' && match.isOverpaid && t('statements.row.withSurplus');
  return dotted(nameOfMatch(t, match), surplus, labels.join(', '), month);
}
