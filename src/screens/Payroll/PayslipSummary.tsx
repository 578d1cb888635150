import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, DetailRow, Divider, Notice, Text } from '../../components';
import { formatDay } from '../../domain/dates/format';
import { formatLei } from '../../domain/money/bani';
import { DAY_KINDS, type Payslip, type SickPay } from '../../domain/payroll/payslip';

export function PayslipSummary({ payslip }: { payslip: Payslip }): ReactElement {
  const { t } = useTranslation();
  const { figures, baseSalary, days, sickPay } = payslip;
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="label" muted>
          {t('payroll.figures.toPay')}
        </Text>
        <Amount value={figures.toPay} size="large" />
      </Column>
      <Divider />
      <DetailRow label={t('payroll.payslip.baseSalary')} value={formatLei(baseSalary)} />
      {DAY_KINDS.filter(kind => days[kind] > 0).map(kind => (
        <DetailRow key={kind} label={t(`payroll.days.${kind}`)} value={days[kind]} />
      ))}
      {sickPay.map(pay => (
        <SickPayNotice key={pay.from} pay={pay} />
      ))}
    </Card>
  );
}

function SickPayNotice({ pay }: { pay: SickPay }): ReactElement {
  const { t } = useTranslation();
  const { from, to, dailyBase, hasUnpaidDay, arrears, ...counts } = pay;
  const sentences = [
    t('payroll.payslip.sickPayDetail', { ...counts, base: formatLei(dailyBase) }),
    hasUnpaidDay && t('payroll.payslip.unpaidDay'),
    arrears > 0 && t('payroll.payslip.arrears', { amount: formatLei(arrears) }),
  ];
  return (
    <Notice
      title={`${formatDay(from)} – ${formatDay(to)}`}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
