import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BareInput, FieldOutline, IconButton, Row, Text } from '../../components';
import { newId } from '../../domain/identifiers/ids';
import { MentionSuggestions } from './MentionSuggestions';
import type { Draft } from './useDraft';
import { useQueueChange } from './useFeedChanges';

export function CommentBox({ postId, draft }: { postId: string; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const queue = useQueueChange();
  const [focused, setFocused] = useState(false);
  const { typed, text, error, setTyped } = draft;
  const send = (): Promise<void> =>
    queue({ type: 'comment', postId, commentId: newId(), text }, () => setTyped(''));
  return (
    <>
      <MentionSuggestions draft={draft} />
      <Row weights={[1, 0]} align="end">
        <FieldOutline corners="md" focused={focused} invalid={!!error}>
          <BareInput
            multiline
            aria-label={t('feed.comment')}
            placeholder={t('feed.writeComment')}
            value={typed}
            onChangeText={setTyped}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
        </FieldOutline>
        <IconButton
          icon="send"
          label={t('common.send')}
          disabled={!text || !!error}
          onPress={send}
        />
      </Row>
      {!!error && (
        <Text variant="caption" tone="negative">
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 120 },
});
