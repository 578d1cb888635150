import { useTranslation } from 'react-i18next';
import { attendanceMonthSource, monthStaffSource } from '../../api/hr';
import { useCompany } from '../../context/CompanyContext';
import { formatMonth } from '../../domain/dates/format';
import { useLanguage } from '../../hooks/useLanguage';
import { useLastMonth } from '../../hooks/useLastMonth';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import type { AttentionItem } from '../Reports/AttentionItem';

/** The dashboard's row, for as long as last month has employees and is not closed. */
export function useAttendanceAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const openRecord = useOpenRecord();
  const { id } = useCompany();
  const month = useLastMonth();
  const record = useLiveRecord(attendanceMonthSource(id, month));
  const isOpen = record.status === 'ready' && !record.value?.closed;
  const staff = useLiveList(isOpen ? { ...monthStaffSource(id, month), pageSize: 1 } : null);
  if (staff.items.length === 0) {
    return [];
  }
  return [
    {
      id: `attendance-${month}`,
      icon: 'calendar-clock-outline',
      tone: 'warning',
      title: t('hr.attendance.reminder'),
      subtitle: t('hr.attendance.stillOpen', { month: formatMonth(month, language) }),
      onPress: () => openRecord({ type: 'attendance', id: month }),
    },
  ];
}
