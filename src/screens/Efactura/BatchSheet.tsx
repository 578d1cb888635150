import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Column, ProgressBar, Sheet, Text } from '../../components';
import { describeProblem } from '../../i18n/describeProblem';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import type { IconName, Tone } from '../../theme';
import type { Batch, FileResult } from './useReceiveFiles';

const LOOKS: Record<FileResult['outcome'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'check', tone: 'positive' },
  booked: { icon: 'check-all', tone: 'info' },
  duplicate: { icon: 'content-duplicate', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'negative' },
};

/** What became of each picked file. */
export function BatchSheet({ batch, onClose }: { batch: Batch; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { total, results } = batch;
  const progress = t('efactura.in.progress', { done: results.length, total });

  function open(documentId: string): void {
    onClose();
    openRecord({ type: 'document', id: documentId });
  }

  function detailsOf(result: FileResult): { subtitle: string; onPress?(): void } {
    return result.outcome === 'refused'
      ? { subtitle: describeProblem(t, result.problem) }
      : {
          subtitle: t(`efactura.in.outcomes.${result.outcome}`),
          onPress: () => open(result.documentId),
        };
  }

  return (
    <Sheet visible title={t('efactura.in.results')} onClose={onClose}>
      {results.length < total ? (
        <Column gap="sm">
          <Text muted>{progress}</Text>
          <ProgressBar fraction={results.length / total} label={progress} />
        </Column>
      ) : (
        <Card divided>
          {results.map((result, index) => (
            <ActionRow
              key={index}
              title={result.name}
              {...LOOKS[result.outcome]}
              {...detailsOf(result)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
