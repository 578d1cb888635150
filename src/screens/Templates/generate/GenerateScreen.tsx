import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Screen, useLeaveGuard, useToast } from '../../../components';
import type { Archived } from '../../../hooks/useArchivePaper';
import type { ScreenProps } from '../../../navigation/types';
import { AnswersSheet } from './AnswersSheet';
import { DraftView } from './DraftView';
import { useDraft } from './useDraft';
import { useIssue } from './useIssue';

export function GenerateScreen({ route, navigation }: ScreenProps<'Generate'>): ReactElement {
  const { template, employee } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const draft = useDraft(template.bodyHtml, employee?.id ?? null);
  const issue = useIssue(template, employee?.id ?? null);
  const leave = useLeaveGuard(draft.isAnswered);
  const [isAsking, setAsking] = useState(false);
  const isLoaded = draft.facts.value !== null;
  const hasGaps = isLoaded && draft.missing.length > 0;

  function show({ paper, pdf }: Archived): void {
    toast.success(t('templates.generate.issued', { number: paper.number }));
    leave(() => navigation.replace('Pdf', pdf));
  }

  return (
    <Screen
      title={template.title}
      subtitle={employee?.name}
      scroll={false}
      footer={
        <Row weights={[1, 1]}>
          <Button
            variant={hasGaps ? 'primary' : 'tonal'}
            icon="pencil-outline"
            label={t(hasGaps ? 'templates.generate.fill' : 'common.edit')}
            disabled={!isLoaded || issue.busy || draft.questions.length === 0}
            onPress={() => setAsking(true)}
          />
          <Button
            label={t('templates.generate.issue')}
            busy={issue.busy}
            disabled={!isLoaded || hasGaps}
            onPress={() => issue.run(draft.values, show)}
          />
        </Row>
      }
    >
      <DraftView template={template} draft={draft} />
      {isAsking && <AnswersSheet draft={draft} onClose={() => setAsking(false)} />}
    </Screen>
  );
}
