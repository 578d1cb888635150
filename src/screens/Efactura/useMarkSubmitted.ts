import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components';
import { useCall } from '../../hooks/useCall';

/** Marks invoices as submitted, once the user has said that they were uploaded. */
export function useMarkSubmitted(): { busy: boolean; ask(invoiceIds: string[]): Promise<void> } {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mark = useCall('efactura', 'markSubmitted');

  async function ask(invoiceIds: string[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('efactura.out.question', { count: invoiceIds.length }),
      message: t('efactura.out.effect'),
      confirmLabel: t('efactura.out.yes'),
    });
    if (isConfirmed) {
      await mark.run({ invoiceIds });
    }
  }

  return { busy: mark.busy, ask };
}
