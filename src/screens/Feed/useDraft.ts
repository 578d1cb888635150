import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import type { Person } from '../../domain/companies/calls';
import { mentionedIn, suggestedFor, withIds, withNames } from '../../domain/feed/mentions';
import type { People } from '../../hooks/usePeople';

export interface Draft {
  /** With mentions as names. */
  typed: string;
  /** As it will be stored. */
  text: string;
  error: string | undefined;
  suggestions: Person[];
  setTyped(typed: string): void;
}

/** A message or a comment that is being typed. */
export function useDraft({ people, nameOf }: People, max: number, stored = ''): Draft {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const [typed, setTyped] = useState(() => withNames(stored, nameOf));
  // Whoever was mentioned stays an id under the name shown, even if they have left since.
  const [mentioned] = useState(() =>
    [...new Set(mentionedIn(stored))].map(id => ({ id, displayName: nameOf(id) })),
  );
  const others = people.filter(person => !mentioned.some(({ id }) => id === person.id));
  const text = withIds(typed.trim(), [...mentioned, ...others]);
  return {
    typed,
    text,
    error: text.length > max ? t('errors.common.tooLong', { max }) : undefined,
    suggestions: suggestedFor(typed, people).filter(({ id }) => id !== userId),
    setTyped,
  };
}
