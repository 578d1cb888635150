import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, TextInput } from '../../components';
import { MentionSuggestions } from './MentionSuggestions';
import type { Draft } from './useDraft';

export function DraftField({ label, draft }: { label: string; draft: Draft }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <TextInput
        autoFocus
        kind="multiline"
        label={label}
        hint={t('feed.mentionHint')}
        error={draft.error}
        value={draft.typed}
        onChange={draft.setTyped}
      />
      <MentionSuggestions draft={draft} />
    </Column>
  );
}
