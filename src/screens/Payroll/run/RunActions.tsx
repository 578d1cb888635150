import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuButton, Row, type SheetAction } from '../../../components';
import { useIsAccountant } from '../../../context/CompanyContext';
import type { PayrollRun } from '../../../domain/payroll/run';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useClosing } from './useClosing';
import type { Calculation } from './useRun';

interface RunActionsProps {
  run: PayrollRun;
  calculation: Calculation;
}

/** The button is the run's next step: close it, then pay it. */
export function RunActions({ run, calculation }: RunActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAccountant = useIsAccountant();
  const { busy, close, reopen } = useClosing(run);
  const { month } = run;
  const isClosed = run.status === 'closed';

  const pay: SheetAction = {
    icon: 'bank-outline',
    label: t('payroll.payments.title'),
    onPress: () => navigation.navigate('PayrollPayments', { month }),
  };
  const recalculate: SheetAction = {
    icon: 'refresh',
    label: t('payroll.run.recalculate'),
    onPress: calculation.start,
  };
  const reviewLaw: SheetAction = {
    icon: 'scale-balance',
    label: t('payroll.law.review'),
    onPress: () => navigation.navigate('PayrollLaw', { month }),
  };

  if (!isAccountant) {
    return <Button {...(isClosed ? pay : recalculate)} busy={calculation.busy} />;
  }
  return (
    <Row weights={[1, 0]} align="center">
      <Button {...(isClosed ? pay : close)} busy={busy || calculation.busy} />
      <MenuButton
        title={t('payroll.title')}
        actions={isClosed ? [reopen] : [recalculate, reviewLaw]}
      />
    </Row>
  );
}
