import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, useLeaveGuard } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { MAX_POST_LENGTH } from '../../domain/feed/post';
import { newId } from '../../domain/identifiers/ids';
import { useOutbox } from '../../hooks/useOutbox';
import { usePeople } from '../../hooks/usePeople';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../navigation/types';
import { AttachmentField } from '../Documents/attachments/AttachmentField';
import { useAttachment } from '../Documents/attachments/useAttachment';
import { DraftField } from './DraftField';
import { useDraft } from './useDraft';

export function NewPostScreen({ navigation }: ScreenProps<'NewPost'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const outbox = useOutbox('feedChange');
  const task = useTask();
  const draft = useDraft(usePeople(), MAX_POST_LENGTH);
  const attachment = useAttachment();
  const isEmpty = draft.text === '' && attachment.file === null;
  const leave = useLeaveGuard(!isEmpty);

  async function queue(): Promise<void> {
    const attachmentId = await attachment.queue();
    const place = { postId: newId(), commentId: null };
    await outbox.add({ type: 'post', ...place, text: draft.text, attachmentId });
  }

  return (
    <Screen
      title={t('feed.newMessage')}
      subtitle={company.name}
      footer={
        <Button
          label={t('feed.publish')}
          busy={task.busy}
          disabled={isEmpty || !!draft.error}
          onPress={() => task.run(queue, () => leave(navigation.goBack))}
        />
      }
    >
      <Card>
        <DraftField label={t('feed.message')} draft={draft} />
        <AttachmentField attachment={attachment} />
      </Card>
    </Screen>
  );
}
