import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ListCard, Notice, PagedList, Text } from '../../components';
import { type PreviewRow, type Verdict, VERDICTS } from '../../domain/imports/list';
import { groupBy } from '../../domain/lists/groups';
import { dotted } from '../../domain/text/dotted';
import { describeProblem } from '../../i18n/describeProblem';
import type { Tone } from '../../theme';

const TONES: Record<Verdict, Tone> = { new: 'positive', refused: 'negative', known: 'neutral' };

/** The rows came with the reply, so there is nothing to wait for. */
const LOADED = {
  status: 'ready',
  problem: null,
  stale: false,
  hasMore: false,
  retry(): void {},
  loadMore(): void {},
} as const;

export function RowsPreview({ rows }: { rows: PreviewRow[] }): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<Verdict | null>(null);
  const groups = groupBy(rows, row => row.verdict);
  const filtered = wanted && groups.get(wanted);
  const refused = groups.get('refused');
  const filters = VERDICTS.filter(value => groups.has(value)).map(value => ({
    value,
    label: dotted(t(`imports.filters.${value}`), String(groups.get(value)?.length)),
  }));

  return (
    <PagedList
      list={{ ...LOADED, items: (filtered ?? rows).map(row => ({ ...row, id: String(row.line) })) }}
      header={
        <>
          {refused && (
            <Notice tone="warning" message={t('imports.refused', { count: refused.length })} />
          )}
          <Chips<Verdict | null>
            options={[{ value: null, label: t('common.all') }, ...filters]}
            value={filtered ? wanted : null}
            onChange={setWanted}
          />
        </>
      }
      renderItem={row => <PreviewCard row={row} />}
      empty={{ icon: 'file-table-outline', message: t('errors.imports.noRows') }}
    />
  );
}

function PreviewCard({ row }: { row: PreviewRow }): ReactElement {
  const { t } = useTranslation();
  const { line, name, summary, verdict, refusal } = row;
  return (
    <ListCard
      title={name || t('imports.unnamed')}
      subtitle={summary || t('imports.line', { line })}
      badge={{ tone: TONES[verdict], label: t(`imports.verdicts.${verdict}`) }}
    >
      {refusal && (
        <Text variant="caption" tone="negative">
          {[refusal.heading, describeProblem(t, refusal.problem)].filter(Boolean).join(': ')}
        </Text>
      )}
    </ListCard>
  );
}
