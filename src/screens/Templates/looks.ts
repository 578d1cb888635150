import type { DocType } from '../../domain/templates/docTypes';
import type { IconName, Tone } from '../../theme';

export const DOC_TYPE_LOOKS: Record<DocType, { icon: IconName; tone: Tone }> = {
  certificate: { icon: 'file-certificate-outline', tone: 'primary' },
  request: { icon: 'file-send-outline', tone: 'info' },
  decision: { icon: 'gavel', tone: 'special' },
  notice: { icon: 'email-outline', tone: 'warning' },
  travelOrder: { icon: 'car-outline', tone: 'info' },
  powerOfAttorney: { icon: 'account-key-outline', tone: 'special' },
  report: { icon: 'clipboard-check-outline', tone: 'warning' },
  contract: { icon: 'file-sign', tone: 'primary' },
  other: { icon: 'file-document-outline', tone: 'neutral' },
  payslip: { icon: 'cash', tone: 'positive' },
  payrollSheet: { icon: 'table-account', tone: 'positive' },
};
