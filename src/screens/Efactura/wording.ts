import type { TFunction } from 'i18next';
import type { Day } from '../../domain/dates/days';
import type { ReceivedSummary } from '../../domain/efactura/received';
import { workingDaysLeft } from '../../domain/efactura/submission';
import type { Tone } from '../../theme';

export function urgencyOf(t: TFunction, deadline: Day, today: Day): { label: string; tone: Tone } {
  if (deadline < today) {
    return { label: t('efactura.deadline.passed'), tone: 'negative' };
  }
  const count = workingDaysLeft(deadline, today);
  return {
    label: count === 0 ? t('efactura.deadline.today') : t('efactura.deadline.left', { count }),
    tone: count <= 1 ? 'warning' : 'info',
  };
}

export function titleOf(t: TFunction, { number, gross }: ReceivedSummary): string {
  return t(gross < 0 ? 'efactura.view.creditNote' : 'efactura.view.invoice', { number });
}
