import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Section } from '../../components';
import type { Figures } from '../../domain/payroll/payslip';
import { isWorthShowing, STAGES, stepsTo } from '../../domain/payroll/steps';

export function PayslipSteps({ figures }: { figures: Figures }): ReactElement[] {
  const { t } = useTranslation();
  return STAGES.filter(stage => isWorthShowing(stage, figures)).map(stage => (
    <Section key={stage} title={t(`payroll.stages.${stage}`)}>
      <Card gap="sm">
        {stepsTo(stage, figures).map(({ figure, amount }) => (
          <DetailRow
            key={figure}
            label={t(`payroll.figures.${figure}`)}
            value={<Amount value={amount} size="small" />}
          />
        ))}
        <DetailRow
          strong
          label={t(`payroll.figures.${stage}`)}
          value={<Amount value={figures[stage]} />}
        />
      </Card>
    </Section>
  ));
}
