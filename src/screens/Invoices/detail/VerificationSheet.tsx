import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Sheet } from '../../../components';
import { type Finding, isFlagged, type Verification } from '../../../domain/invoices/verification';
import type { IconName, Tone } from '../../../theme';

const CHECKS = ['customer', 'totals', 'number'] as const;

function lookOf(finding: Finding): { icon: IconName; tone: Tone } {
  if (finding === 'unknown') {
    return { icon: 'help-circle-outline', tone: 'warning' };
  }
  return isFlagged(finding)
    ? { icon: 'alert-circle-outline', tone: 'negative' }
    : { icon: 'check-circle-outline', tone: 'positive' };
}

interface VerificationSheetProps {
  verification: Verification;
  onClose(): void;
}

export function VerificationSheet({ verification, onClose }: VerificationSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasFlags = Object.values(verification).some(isFlagged);
  return (
    <Sheet
      visible
      title={t(hasFlags ? 'invoices.verify.flagged' : 'invoices.verify.passed')}
      onClose={onClose}
    >
      <Card divided>
        {CHECKS.map(check => (
          <ActionRow
            key={check}
            {...lookOf(verification[check])}
            title={t(`invoices.verify.checks.${check}`)}
            subtitle={t(`invoices.verify.findings.${verification[check]}`)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
