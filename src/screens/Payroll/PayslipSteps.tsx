import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, DetailRow, Divider, Section } from '../../components';
import type { Figures } from '../../domain/payroll/payslip';
import { STAGES, type Step, stepsOf } from '../../domain/payroll/steps';

export function PayslipSteps({ figures }: { figures: Figures }): ReactElement[] {
  const { t } = useTranslation();
  return STAGES.filter(stage => stepsOf(figures, stage).length > 1).map(stage => (
    <Section key={stage} title={t(`payroll.payslip.${stage}`)}>
      <Card gap="sm">
        {stepsOf(figures, stage).map(step => (
          <StepRow key={step.figure} {...step} />
        ))}
      </Card>
    </Section>
  ));
}

function StepRow({ figure, amount, role }: Step): ReactElement {
  const { t } = useTranslation();
  const isResult = role === 'result';
  return (
    <>
      {isResult && <Divider />}
      <DetailRow
        strong={isResult}
        label={t(`payroll.figures.${figure}`)}
        value={
          <Amount value={amount} size={isResult ? 'medium' : 'small'} muted={role === 'basis'} />
        }
      />
    </>
  );
}
