import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction, useConfirm } from '../../components';
import type { Place } from '../../domain/feed/changes';
import type { People } from '../../hooks/usePeople';
import { EditSheet } from './EditSheet';
import { useQueueChange } from './useFeedChanges';

export interface OwnWriting extends Place {
  text: string;
}

interface OwnWritingMenuProps {
  /** Null while the menu is closed. */
  writing: OwnWriting | null;
  people: People;
  onClose(): void;
  onRemoved?(place: Place): void;
}

/** Edits or deletes the user's message or comment. One serves all the rows of a screen. */
export function OwnWritingMenu({
  writing,
  people,
  onClose,
  onRemoved,
}: OwnWritingMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useQueueChange();
  const [edited, setEdited] = useState<OwnWriting | null>(null);
  const kind = writing?.commentId ? 'comment' : 'message';

  async function remove({ postId, commentId }: Place): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`feed.own.${kind}.question`),
      message: t(`feed.own.${kind}.warning`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await queue({ type: 'remove', postId, commentId }, () => onRemoved?.({ postId, commentId }));
    }
  }

  const actionsOn = (chosen: OwnWriting): SheetAction[] => [
    { label: t('common.edit'), icon: 'pencil-outline', onPress: () => setEdited(chosen) },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: () => remove(chosen),
    },
  ];

  return (
    <>
      <ActionSheet
        visible={writing !== null}
        title={t(`feed.own.${kind}.title`)}
        actions={writing ? actionsOn(writing) : []}
        onClose={onClose}
      />
      {edited && <EditSheet writing={edited} people={people} onClose={() => setEdited(null)} />}
    </>
  );
}
