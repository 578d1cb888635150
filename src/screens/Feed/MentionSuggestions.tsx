import type { ReactElement } from 'react';
import { Chip, Strip } from '../../components';
import { finishMention } from '../../domain/feed/mentions';
import type { Draft } from './useDraft';

/** The people to choose from while a mention is being typed. */
export function MentionSuggestions({ draft }: { draft: Draft }): ReactElement | null {
  if (draft.suggestions.length === 0) {
    return null;
  }
  return (
    <Strip>
      {draft.suggestions.map(person => (
        <Chip
          key={person.id}
          icon="at"
          label={person.displayName}
          onPress={() => draft.setTyped(finishMention(draft.typed, person))}
        />
      ))}
    </Strip>
  );
}
