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
  if (!suggestion || suggestion.type === 'other') {
    return (
      <Notice tone="warning" icon="help-circle-outline" message={t('documents.suggestion.none')} />
    );
  }
  const named = {
    type: t(`documents.types.${suggestion.type}`),
    category: t(`documents.categories.${suggestion.category}`),
  };
  return suggestion.sure ? (
    <Notice tone="primary" icon="creation" message={t('documents.suggestion.sure', named)} />
  ) : (
    <Notice
      tone="warning"
      icon="help-circle-outline"
      message={t('documents.suggestion.unsure', named)}
    />
  );
}
