import { z } from 'zod';
import { formatDay } from '../dates/format';
import { daySchema } from '../dates/schemas';
import { workingDaysBetween } from '../dates/workingDays';
import { defaultMessage, message } from '../errors/validation';
import { formatAmount } from '../money/bani';
import { typedAmount, unsignedAmountSchema } from '../money/schemas';
import { requiredText } from '../text/schemas';
import { MAX_VALUE_LENGTH } from './limits';
import { kindOf, type PlaceholderKind } from './placeholders';

/** By placeholder. A map, because an author may name a placeholder `constructor`. */
export type Texts = ReadonlyMap<string, string>;

const words = requiredText(MAX_VALUE_LENGTH);

/** Each reads what was typed, and gives what is printed. */
const READERS: Partial<Record<PlaceholderKind, z.ZodType<string, string>>> = {
  day: daySchema.transform(formatDay),
  amount: typedAmount(unsignedAmountSchema).transform(formatAmount),
  count: words.regex(/^\d+$/, message('templates.notWhole')),
};

const readerOf = (key: string): z.ZodType<string, string> => READERS[kindOf(key)] ?? words;

/** The label of a placeholder of the author's own, which is also its key. */
export const ownPlaceholderSchema = z.object({
  label: requiredText(40).regex(/^[^{}]*$/, message('templates.braces')),
});

/** The placeholders that must have a value, known or typed, for all of these to be filled in. */
export function questionsFor(keys: string[]): string[] {
  const needed = keys.flatMap(key =>
    key === 'period.workingDays' ? ['period.from', 'period.to'] : key,
  );
  return [...new Set(needed)].filter(key => kindOf(key) !== 'automatic');
}

/** A form's answers, in the order of its questions. It checks them and leaves them as typed. */
export function answersSchema(
  questions: string[],
): z.ZodType<{ answers: string[] }, { answers: string[] }> {
  const answers = z.array(z.string()).superRefine((typed, context) => {
    questions.forEach((key, index) => {
      const problem = problemWith(key, typed[index], typed[questions.indexOf('period.from')]);
      if (problem) {
        context.addIssue({ code: 'custom', path: [index], message: problem });
      }
    });
  });
  return z.object({ answers });
}

function problemWith(key: string, typed: string, periodStart = ''): string | undefined {
  const { error } = readerOf(key).safeParse(typed, { error: defaultMessage });
  const isBackwards = key === 'period.to' && typed < periodStart;
  return error?.issues[0].message ?? (isBackwards ? message('hr.endsBeforeStart') : undefined);
}

/** What is printed for each placeholder. One with no usable answer is left out. */
export function printedValues(keys: string[], typed: Texts): Texts {
  const printed = new Map<string, string>();
  for (const key of questionsFor(keys)) {
    const { data } = readerOf(key).safeParse(typed.get(key));
    if (data !== undefined) {
      printed.set(key, data);
    }
  }
  const [from, to] = [typed.get('period.from'), typed.get('period.to')];
  if (from && to && keys.includes('period.workingDays')) {
    printed.set('period.workingDays', String(workingDaysBetween(from, to).length));
  }
  return printed;
}
