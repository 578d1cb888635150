import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderMenu, useConfirm } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { canBeCredited, obstacleToCancelling } from '../../../domain/invoices/state';
import type { Verification } from '../../../domain/invoices/verification';
import type { Settlement } from '../../../domain/receipts/slots';
import { useCall } from '../../../hooks/useCall';
import { describeProblem } from '../../../i18n/describeProblem';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { VerificationSheet } from './VerificationSheet';

export function InvoiceMenu({ invoice, slots }: Settlement): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [verification, setVerification] = useState<Verification | null>(null);
  const verify = useCall('invoices', 'verify');
  const final = {
    markSent: useCall('invoices', 'markSent'),
    cancel: useCall('invoices', 'cancel'),
  };
  const { id: invoiceId, fullNumber: number, status, sentAt, stornoOf, isOpening } = invoice;
  const obstacle = obstacleToCancelling(invoice, slots, useCompany());

  async function askThenRun(action: keyof typeof final): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`invoices.${action}.question`, { number }),
      message: t(`invoices.${action}.effect`),
      confirmLabel: t(`invoices.${action}.label`),
      destructive: action === 'cancel',
    });
    if (isConfirmed) {
      await final[action].run({ invoiceId });
    }
  }

  return (
    <>
      <HeaderMenu
        title={number}
        actions={[
          {
            label: t('invoices.verify.label'),
            subtitle: t('invoices.verify.hint'),
            icon: 'shield-check-outline',
            onPress: () => verify.run({ invoiceId }, setVerification),
          },
          sentAt === null &&
            status !== 'cancelled' &&
            !isOpening && {
              label: t('invoices.markSent.label'),
              icon: 'send-check-outline',
              onPress: () => askThenRun('markSent'),
            },
          !stornoOf &&
            !isOpening && {
              label: t('invoices.duplicate'),
              subtitle: t('invoices.duplicateHint'),
              icon: 'content-copy',
              onPress: () => navigation.push('InvoiceForm', { copyOf: invoice }),
            },
          canBeCredited(invoice) && {
            label: t('invoices.storno.label'),
            subtitle: t('invoices.storno.hint'),
            icon: 'file-undo-outline',
            onPress: () => navigation.push('Storno', { invoice }),
          },
          status !== 'cancelled' && {
            label: t('invoices.cancel.label'),
            subtitle: obstacle ? describeProblem(t, { code: obstacle }) : undefined,
            icon: 'cancel',
            destructive: true,
            disabled: obstacle !== null,
            onPress: () => askThenRun('cancel'),
          },
        ]}
      />
      {verification && (
        <VerificationSheet verification={verification} onClose={() => setVerification(null)} />
      )}
    </>
  );
}
