import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet } from '../../components';
import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from '../../domain/feed/post';
import type { People } from '../../hooks/usePeople';
import { DraftField } from './DraftField';
import type { OwnWriting } from './OwnWritingMenu';
import { useDraft } from './useDraft';
import { useQueueChange } from './useFeedChanges';

interface EditSheetProps {
  writing: OwnWriting;
  people: People;
  onClose(): void;
}

export function EditSheet({ writing, people, onClose }: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const queue = useQueueChange();
  const kind = writing.commentId ? 'comment' : 'message';
  const max = writing.commentId ? MAX_COMMENT_LENGTH : MAX_POST_LENGTH;
  const draft = useDraft(people, max, writing.text);
  const isChanged = draft.text !== writing.text;
  return (
    <Sheet
      visible
      title={t(`feed.own.${kind}.title`)}
      dirty={isChanged}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!isChanged || draft.text === '' || !!draft.error}
          onPress={() => queue({ ...writing, type: 'edit', text: draft.text }, onClose)}
        />
      }
    >
      <Card>
        <DraftField label={t(`feed.${kind}`)} draft={draft} />
      </Card>
    </Sheet>
  );
}
