import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { useProfile } from '../../../context/ProfileContext';
import { newId } from '../../../domain/identifiers/ids';
import { type Draft, type DraftChange, draftOf } from '../../../domain/invoices/draft';
import { useOutbox } from '../../../hooks/useOutbox';
import { useTask } from '../../../hooks/useTask';
import type { InvoiceForm } from './types';

interface DraftActions {
  /** Somebody else's draft is saved as a copy. */
  isAnothers: boolean;
  canDiscard: boolean;
  busy: boolean;
  save(): Promise<void>;
  discard(): Promise<void>;
}

/** Saves the form as a draft, or deletes the draft that it was opened from. */
export function useDraftActions(
  opened: Draft | undefined,
  form: InvoiceForm,
  onDone: () => void,
): DraftActions {
  const { t } = useTranslation();
  const { vatPayer } = useCompany();
  const ownerId = useProfile().id;
  const confirm = useConfirm();
  const outbox = useOutbox('draft');
  const task = useTask();
  const own = opened?.ownerId === ownerId ? opened : undefined;

  async function queue(change: DraftChange): Promise<void> {
    const superseded = outbox.items.filter(({ payload }) => payload.id === change.id);
    await outbox.add(change);
    await Promise.all(superseded.map(outbox.discard));
  }

  function save(): Promise<void> {
    const mark = { id: own?.id ?? newId(), ownerId, savedAt: Date.now() };
    return task.run(
      () => queue({ id: mark.id, draft: draftOf(form.getValues(), vatPayer, mark) }),
      onDone,
    );
  }

  async function discard(): Promise<void> {
    const question = {
      title: t('invoices.form.discardQuestion'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (own && (await confirm(question))) {
      await task.run(() => queue({ id: own.id, draft: null }), onDone);
    }
  }

  return {
    isAnothers: opened !== own,
    canDiscard: own !== undefined,
    busy: task.busy,
    save,
    discard,
  };
}
