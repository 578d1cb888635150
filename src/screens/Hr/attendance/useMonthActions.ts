import { useTranslation } from 'react-i18next';
import { type SheetAction, useConfirm, useToast } from '../../../components';
import { formatMonth } from '../../../domain/dates/format';
import type { Month } from '../../../domain/dates/months';
import { useCall } from '../../../hooks/useCall';
import { useLanguage } from '../../../hooks/useLanguage';
import type { MarksStore } from '../../../store/marksStore';

export type MonthAction = SheetAction & { busy: boolean };

/** Filling and closing wait for the taps made before them. */
export function useMonthActions(
  month: Month,
  marks: MarksStore,
): Record<'fill' | 'close' | 'reopen', MonthAction> {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const filling = useCall('hr', 'fillMonth');
  const closing = useCall('hr', 'closeMonth');
  const reopening = useCall('hr', 'reopenMonth');
  const monthName = formatMonth(month, useLanguage());

  function ask(action: 'close' | 'reopen'): Promise<boolean> {
    return confirm({
      title: t(`hr.attendance.${action}Question`, { month: monthName }),
      message: t(`hr.attendance.${action}Warning`),
      confirmLabel: t(`hr.attendance.${action}`),
    });
  }

  async function fill(): Promise<void> {
    if (await marks.getState().flush()) {
      filling.run({ month }, () => toast.success(t('hr.attendance.filled')));
    }
  }

  async function close(): Promise<void> {
    if ((await marks.getState().flush()) && (await ask('close'))) {
      closing.run({ month }, () => toast.success(t('hr.attendance.wasClosed')));
    }
  }

  async function reopen(): Promise<void> {
    if (await ask('reopen')) {
      reopening.run({ month });
    }
  }

  return {
    fill: {
      icon: 'calendar-check-outline',
      label: t('hr.attendance.fill'),
      subtitle: t('hr.attendance.fillHint'),
      busy: filling.busy,
      onPress: fill,
    },
    close: {
      icon: 'lock-outline',
      label: t('hr.attendance.close'),
      busy: closing.busy,
      onPress: close,
    },
    reopen: {
      icon: 'lock-open-variant-outline',
      label: t('hr.attendance.reopen'),
      busy: reopening.busy,
      onPress: reopen,
    },
  };
}
