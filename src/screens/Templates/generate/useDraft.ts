import { useMemo, useState } from 'react';
import { printedValues, questionsFor, type Texts } from '../../../domain/templates/answers';
import { placeholdersIn } from '../../../domain/templates/body';
import type { IncomePeriod } from '../../../domain/templates/incomeFacts';
import { type Facts, isIn } from '../../../domain/templates/placeholders';
import type { LiveValue } from '../../../hooks/liveState';
import { useFetched } from '../../../hooks/useFetched';

/** A paper being filled in: what the app knows, with the user's answers over it. */
export interface Draft {
  facts: LiveValue<Facts>;
  questions: string[];
  missing: string[];
  typed: Texts;
  values: Texts;
  /** Null when the paper states no income, or the user has typed it. */
  incomePeriod: IncomePeriod | null;
  isAnswered: boolean;
  setIncomePeriod(period: IncomePeriod): void;
  /** Takes a text for each question. */
  answer(texts: string[]): void;
}

const isIncome = (key: string): boolean => isIn('income', key);

export function useDraft(bodyHtml: string, employeeId: string | null): Draft {
  const keys = useMemo(() => placeholdersIn(bodyHtml), [bodyHtml]);
  const [answers, setAnswers] = useState<[key: string, text: string][]>([]);
  const [incomePeriod, setIncomePeriod] = useState<IncomePeriod | null>(
    keys.some(isIncome) ? 'months12' : null,
  );
  const wanted = { employeeId, incomePeriod, withAbsences: keys.includes('employee.absences') };
  const facts = useFetched('templates', 'facts', wanted, { saved: false });

  const known = new Map(Object.entries(facts.value ?? {}));
  const typed = new Map([...known, ...answers]);
  const questions = questionsFor(keys);
  const values = printedValues(keys, typed);

  function answer(texts: string[]): void {
    const all = questions.map((key, index): [string, string] => [key, texts[index]]);
    setAnswers(all.filter(([key, text]) => text !== known.get(key)));
  }

  return {
    facts,
    questions,
    missing: questions.filter(key => !values.has(key)),
    typed,
    values,
    incomePeriod: answers.some(([key]) => isIncome(key)) ? null : incomePeriod,
    isAnswered: answers.length > 0,
    setIncomePeriod,
    answer,
  };
}
