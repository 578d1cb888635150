import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice, Toolbar, useConfirm } from '../../components';
import { useDevice } from '../../context/ServicesContext';
import { useUserScope } from '../../context/UserContext';
import type { Company } from '../../domain/companies/company';
import type { LiveList } from '../../hooks/liveState';
import { discardFileOf } from '../../services/outbox/items';

/** Unsent work for companies that the user has lost, which no other screen would show. */
export function StrandedWork({ companies }: { companies: LiveList<Company> }): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { outbox } = useUserScope();
  const confirm = useConfirm();
  const stranded = useStore(outbox, state => state.items).filter(
    ({ companyId }) => !companies.items.some(({ id }) => id === companyId),
  );
  const knowsAllCompanies = companies.confirmed && !companies.hasMore;
  if (!knowsAllCompanies || stranded.length === 0) {
    return null;
  }

  async function discard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('companies.stranded.question'),
      message: t('companies.stranded.warning'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      for (const item of stranded) {
        await outbox.getState().remove(item.sequence);
        await discardFileOf(item, files);
      }
    }
  }

  return (
    <Toolbar>
      <Notice
        tone="warning"
        message={t('companies.stranded.message', { count: stranded.length })}
        action={{
          icon: 'trash-can-outline',
          label: t('companies.stranded.discard'),
          onPress: discard,
        }}
      />
    </Toolbar>
  );
}
