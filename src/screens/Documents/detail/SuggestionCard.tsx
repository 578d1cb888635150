import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../../components';
import type { Suggestion } from '../../../domain/documents/suggestion/types';
import { FilingFields, type FilingFieldsProps } from './FilingFields';

export function SuggestionCard(props: FilingFieldsProps): ReactElement {
  return (
    <Card gap="md">
      <Verdict suggestion={props.document.suggestion} />
      <FilingFields {...props} />
    </Card>
  );
}

function Verdict({ suggestion }: { suggestion: Suggestion | null }): ReactElement {
  const { t } = useTranslation();
  const message = verdictOn(t, suggestion);
  return suggestion?.sure ? (
    <Notice tone="primary" icon="creation" message={message} />
  ) : (
    <Notice tone="warning" icon="help-circle-outline" message={message} />
  );
}

function verdictOn(t: TFunction, suggestion: Suggestion | null): string {
  if (!suggestion || (suggestion.type === 'other' && !suggestion.sure)) {
    return t('documents.suggestion.none');
  }
  const category = t(`documents.categories.${suggestion.category}`);
  if (suggestion.type === 'other') {
    return t('documents.suggestion.onlyCategory', { category });
  }
  const named = { type: t(`documents.types.${suggestion.type}`), category };
  return t(suggestion.sure ? 'documents.suggestion.sure' : 'documents.suggestion.unsure', named);
}
