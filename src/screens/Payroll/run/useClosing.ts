import { useTranslation } from 'react-i18next';
import { type SheetAction, useConfirm, useToast } from '../../../components';
import { formatMonth } from '../../../domain/dates/format';
import { formatLei } from '../../../domain/money/bani';
import { type PayrollRun, totalsOf } from '../../../domain/payroll/run';
import { useCall } from '../../../hooks/useCall';
import { useLanguage } from '../../../hooks/useLanguage';

export function useClosing(run: PayrollRun): {
  busy: boolean;
  close: SheetAction;
  reopen: SheetAction;
} {
  const { t } = useTranslation();
  const language = useLanguage();
  const toast = useToast();
  const confirm = useConfirm();
  const closing = useCall('payroll', 'close');
  const reopening = useCall('payroll', 'reopen');
  const { month, revision } = run;

  function ask(action: 'close' | 'reopen'): Promise<boolean> {
    return confirm({
      title: t(`payroll.run.${action}Question`, { month: formatMonth(month, language) }),
      message: t(`payroll.run.${action}Warning`, { cost: formatLei(totalsOf(run).cost) }),
      confirmLabel: t(`payroll.run.${action}`),
    });
  }

  async function close(): Promise<void> {
    if (run.tally.withGaps > 0) {
      toast.failure({ code: 'payroll.unresolved' });
    } else if (await ask('close')) {
      closing.run({ month, revision }, () => toast.success(t('payroll.run.wasClosed')));
    }
  }

  async function reopen(): Promise<void> {
    if (await ask('reopen')) {
      reopening.run({ month });
    }
  }

  return {
    busy: closing.busy || reopening.busy,
    close: { icon: 'lock-outline', label: t('payroll.run.close'), onPress: close },
    reopen: { icon: 'lock-open-variant-outline', label: t('payroll.run.reopen'), onPress: reopen },
  };
}
