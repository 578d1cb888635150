import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components';
import { daysBetween } from '../../../domain/dates/days';
import { formatShortDay } from '../../../domain/dates/format';
import type { Invoice } from '../../../domain/invoices/invoice';
import { isOverdue } from '../../../domain/invoices/state';
import { formatLei } from '../../../domain/money/bani';
import { dotted } from '../../../domain/text/dotted';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { badgeOf } from '../wording';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const language = useLanguage();
  const { id, buyer, fullNumber, issueDate, dueDate, grossTotal, balance, isOpen } = invoice;
  const isLate = isOverdue(invoice, today);
  const isPartlySettled = isOpen && balance !== grossTotal;

  return (
    <ListCard
      title={buyer.name}
      subtitle={dotted(
        fullNumber,
        formatShortDay(issueDate, today, language),
        isLate && t('invoices.list.late', { count: daysBetween(dueDate, today) }),
        isPartlySettled && t('invoices.list.left', { amount: formatLei(balance) }),
        isOpen &&
          !isLate &&
          !isPartlySettled &&
          t('invoices.list.dueOn', { day: formatShortDay(dueDate, today, language) }),
      )}
      amount={grossTotal}
      badge={badgeOf(t, invoice, today)}
      onPress={() => navigation.navigate('Invoice', { id })}
    />
  );
}
