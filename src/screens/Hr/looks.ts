import type { AttendanceCode } from '../../domain/hr/attendance';
import type { EmployeeStatus } from '../../domain/hr/employee';
import type { IconName, Tone } from '../../theme';

export const STATUS_LOOKS: Record<EmployeeStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'positive', icon: 'account-check-outline' },
  vacation: { tone: 'info', icon: 'beach' },
  medical_leave: { tone: 'warning', icon: 'medical-bag' },
  childcare_leave: { tone: 'special', icon: 'baby-carriage' },
  terminated: { tone: 'neutral', icon: 'account-off-outline' },
};

export const CODE_TONES: Record<AttendanceCode, Tone> = {
  W: 'positive',
  V: 'info',
  ML: 'warning',
  CL: 'special',
  A: 'negative',
};
