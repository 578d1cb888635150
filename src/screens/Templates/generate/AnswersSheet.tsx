import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  Section,
  Sheet,
  TextField,
  type TextInputProps,
} from '../../../components';
import { answersSchema } from '../../../domain/templates/answers';
import { exampleOf, kindOf, type PlaceholderKind } from '../../../domain/templates/placeholders';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { usePlaceholderLabel } from '../usePlaceholderLabel';
import type { Draft } from './useDraft';

const INPUTS: Partial<Record<PlaceholderKind, Pick<TextInputProps, 'kind' | 'suffix'>>> = {
  text: { kind: 'phrase' },
  name: { kind: 'name' },
  multiline: { kind: 'multiline' },
  amount: { kind: 'decimal', suffix: 'lei' },
  count: { kind: 'integer' },
};

interface AnswersSheetProps {
  draft: Draft;
  onClose(): void;
}

export function AnswersSheet({ draft, onClose }: AnswersSheetProps): ReactElement {
  const { questions, missing, typed } = draft;
  const { t } = useTranslation();
  const labelOf = usePlaceholderLabel();
  const { control, handleSubmit, formState } = useSchemaForm(answersSchema(questions), {
    answers: questions.map(key => typed.get(key) ?? ''),
  });

  const submit = handleSubmit(({ answers }) => {
    draft.answer(answers);
    onClose();
  });

  function fieldFor(key: string): ReactElement {
    const field = {
      control,
      name: `answers.${questions.indexOf(key)}` as const,
      label: labelOf(key),
    };
    const example = exampleOf(key);
    const hint = example && t('templates.generate.example', { example });
    return kindOf(key) === 'day' ? (
      <DateField key={key} {...field} />
    ) : (
      <TextField key={key} {...field} {...INPUTS[kindOf(key)]} hint={hint} />
    );
  }

  const section = (title: string, keys: string[]): ReactElement | false =>
    keys.length > 0 && (
      <Section title={title}>
        <Card>{keys.map(fieldFor)}</Card>
      </Section>
    );

  return (
    <Sheet
      visible
      title={t('templates.generate.answers')}
      dirty={formState.isDirty}
      footer={<Button label={t('common.done')} onPress={submit} />}
      onClose={onClose}
    >
      {section(t('templates.generate.toFill'), missing)}
      {section(
        t('templates.generate.filled'),
        questions.filter(key => !missing.includes(key)),
      )}
    </Sheet>
  );
}
