import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { bankPagesSource, bankStatementSource } from '../../api/statements';
import { Chips, Loaded, PagedList, Screen } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import {
  type BankRow,
  type BankStatement,
  periodOf,
  ROW_STATES,
  type RowState,
} from '../../domain/statements/statement';
import { dotted } from '../../domain/text/dotted';
import { useCall } from '../../hooks/useCall';
import { useLiveList } from '../../hooks/useLiveList';
import { useLiveRecord } from '../../hooks/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';
import { BalanceCard } from './BalanceCard';
import { BookSureButton } from './BookSureButton';
import { RemoveButton } from './RemoveButton';
import { RowCard } from './RowCard';
import { DoneSheet } from './row/DoneSheet';
import { MatchSheet } from './row/MatchSheet';
import { StatementNotices } from './StatementNotices';
import { useBookSure } from './useBookSure';

export function StatementScreen({ route, navigation }: ScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const live = useLiveRecord(bankStatementSource(useCompany().id, route.params.id));
  // It is held here, since the rows leave the screen as soon as the statement is gone.
  const removal = useCall('statements', 'remove');
  const remove = (): Promise<void> =>
    removal.run({ statementId: route.params.id }, navigation.goBack);
  return (
    <Loaded live={live} screenTitle={t('statements.one')}>
      {statement => <StatementRows statement={statement} onRemove={remove} />}
    </Loaded>
  );
}

interface StatementRowsProps {
  statement: BankStatement;
  onRemove(): void;
}

function StatementRows({ statement, onRemove }: StatementRowsProps): ReactElement {
  const { t } = useTranslation();
  const { id, counts } = statement;
  const [wanted, setWanted] = useState<RowState | null>(null);
  const [opened, setOpened] = useState<BankRow | null>(null);
  const booking = useBookSure(statement);

  const present = ROW_STATES.filter(state => counts[state] > 0);
  const filter = present.find(state => state === wanted) ?? null;
  const states: readonly RowState[] = filter ? [filter] : ROW_STATES;
  const pages = useLiveList(bankPagesSource(useCompany().id, id, states));
  const rows = pages.items.flatMap(page => page.rows).filter(row => states.includes(row.state));
  // The sheet follows its row live, and goes when the row is confirmed or reopened.
  const openRow = rows.find(
    row => row.index === opened?.index && (row.state === 'done') === (opened.state === 'done'),
  );
  const RowSheet =
    openRow?.state === 'done' || openRow?.state === 'foreign' ? DoneSheet : MatchSheet;
  const filters = present.map(value => ({
    value,
    label: dotted(t(`statements.filters.${value}`), String(counts[value])),
  }));

  return (
    <Screen
      title={t('statements.one')}
      subtitle={periodOf(statement)}
      scroll={false}
      actions={counts.done === 0 && <RemoveButton onRemove={onRemove} />}
      footer={counts.sure > 0 && <BookSureButton count={counts.sure} {...booking} />}
    >
      <PagedList
        list={{ ...pages, items: rows.map(row => ({ ...row, id: String(row.index) })) }}
        header={
          <>
            <BalanceCard statement={statement} isPaused={booking.progress !== null} />
            <StatementNotices statement={statement} />
            <Chips<RowState | null>
              options={[{ value: null, label: t('common.all') }, ...filters]}
              value={filter}
              onChange={setWanted}
            />
          </>
        }
        renderItem={row => <RowCard row={row} onPress={() => setOpened(row)} />}
        empty={{ icon: 'check-all', message: t('statements.nothingWaits') }}
      />
      {openRow && <RowSheet statement={statement} row={openRow} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
