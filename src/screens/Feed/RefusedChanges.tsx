import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Text, useConfirmDiscard } from '../../components';
import { withNames } from '../../domain/feed/mentions';
import { useOutbox } from '../../hooks/useOutbox';
import type { People } from '../../hooks/usePeople';
import { describeProblem } from '../../i18n/describeProblem';
import type { OutboxItem } from '../../services/outbox/items';

/** What the server would not take, in the whole feed or under one post, to retry or discard. */
export function RefusedChanges({
  people,
  postId,
}: {
  people: People;
  postId?: string;
}): ReactElement[] {
  const { t } = useTranslation();
  const outbox = useOutbox('feedChange');
  const confirmDiscard = useConfirmDiscard();

  async function discard(item: OutboxItem): Promise<void> {
    if (await confirmDiscard()) {
      await outbox.discard(item);
    }
  }

  return outbox.items.flatMap(item => {
    const { payload: change, problem } = item;
    if (!problem || (postId && change.postId !== postId)) {
      return [];
    }
    return (
      <Card key={item.sequence}>
        <Notice
          tone="negative"
          title={t(`feed.refused.${change.type}`)}
          message={describeProblem(t, problem)}
        />
        {'text' in change && <Text selectable>{withNames(change.text, people.nameOf)}</Text>}
        <Row weights={[1, 1]}>
          <Button
            variant="text"
            tone="negative"
            label={t('common.cancel')}
            onPress={() => discard(item)}
          />
          <Button variant="text" label={t('common.retry')} onPress={() => outbox.retry(item)} />
        </Row>
      </Card>
    );
  });
}
