import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, type BadgeProps, ListCard, Row, Text } from '../../../components';
import { formatLei } from '../../../domain/money/bani';
import type { Payslip } from '../../../domain/payroll/payslip';
import { netChangeOf } from '../../../domain/payroll/run';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface PayslipCardProps {
  payslip: Payslip;
  hasLastMonth: boolean;
}

function changeBadgeOf(t: TFunction, payslip: Payslip): BadgeProps | undefined {
  if (payslip.previousNet === null) {
    return { label: t('payroll.run.new'), tone: 'info' };
  }
  const change = netChangeOf(payslip);
  return change === 0 ? undefined : { label: `${change > 0 ? '+' : ''}${formatLei(change)}` };
}

export function PayslipCard({ payslip, hasLastMonth }: PayslipCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { month, employeeId, name, jobTitle, figures, gaps, remarks } = payslip;
  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={jobTitle}
      amount={figures.net}
      badge={hasLastMonth ? changeBadgeOf(t, payslip) : undefined}
      onPress={() => navigation.navigate('Payslip', { month, employeeId })}
    >
      {payslip.hasGaps && (
        <Row wrap>
          {gaps.map(gap => (
            <Badge
              key={gap}
              tone="warning"
              icon="alert-circle-outline"
              label={t(`payroll.gaps.${gap}.name`)}
            />
          ))}
        </Row>
      )}
      {remarks.map(remark => (
        <Text key={remark} variant="caption" tone="info">
          {t(`payroll.remarks.${remark}`)}
        </Text>
      ))}
    </ListCard>
  );
}
