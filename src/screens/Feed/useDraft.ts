import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import type { Person } from '../../domain/companies/calls';
import { suggestedFor, withIds, withNames } from '../../domain/feed/mentions';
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
  const text = withIds(typed.trim(), people);
  return {
    typed,
    text,
    error: text.length > max ? t('errors.common.tooLong', { max }) : undefined,
    suggestions: suggestedFor(typed, people).filter(({ id }) => id !== userId),
    setTyped,
  };
}
