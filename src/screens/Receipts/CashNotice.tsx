import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { customerDaySource } from '../../api/receipts';
import { Notice } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { formatLei } from '../../domain/money/bani';
import { findCeilingBreach } from '../../domain/receipts/cashCeiling';
import type { Payment } from '../../domain/receipts/receipt';
import type { Settlement } from '../../domain/receipts/slots';
import { useLiveList } from '../../hooks/useLiveList';
import type { Direction } from './useSavePayment';

interface CashNoticeProps {
  payment: Payment & { kind: Direction };
  settlement: Settlement;
}

/** It only warns: cash that has already changed hands belongs in the books. */
export function CashNotice({ payment, settlement }: CashNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const sameDay = useLiveList(
    customerDaySource(useCompany().id, settlement.invoice.customerId, payment.date),
  );
  const breach = findCeilingBreach(payment, settlement, sameDay.items);
  return (
    breach && (
      <Notice
        tone="warning"
        title={t('receipts.ceiling.title')}
        message={t(`receipts.ceiling.${breach.scope}`, {
          ceiling: formatLei(breach.ceiling),
          total: formatLei(breach.total),
        })}
      />
    )
  );
}
