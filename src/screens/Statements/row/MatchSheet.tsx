import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '../../../components';
import { fits, type Match, movesTheBooks } from '../../../domain/statements/match';
import { useCall } from '../../../hooks/useCall';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MatchKindCard } from './MatchKindCard';
import { PaperPicker } from './PaperPicker';
import { RowFacts } from './RowFacts';
import type { RowSheetProps } from './RowSheetProps';

/** Confirms a row as proposed, or as something else. */
export function MatchSheet({ statement, row, onClose }: RowSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const book = useCall('statements', 'bookRow');
  const [chosen, setChosen] = useState<Match | null>(null);
  const match = chosen ?? row.match;
  const isLocked = row.state === 'locked' && (!match || movesTheBooks(match));
  const seen = { statementId: statement.id, revision: statement.revision, rowIndex: row.index };

  function addPurchase(): void {
    const prefill = { supplierName: row.partyName, gross: -row.amount };
    onClose();
    navigation.navigate('PurchaseForm', { prefill });
  }

  return (
    <Sheet
      visible
      title={t('statements.row.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.confirm')}
          busy={book.busy}
          disabled={isLocked || !match || !fits(match, row)}
          onPress={() => match && book.run({ ...seen, match }, onClose)}
        />
      }
    >
      <RowFacts row={row} />
      {row.mayRepeat && <Notice tone="warning" message={t('statements.row.mayRepeat')} />}
      {isLocked && (
        <Notice tone="warning" icon="lock-outline" message={t('statements.row.locked')} />
      )}
      <MatchKindCard row={row} match={match} onChange={setChosen} />
      {(match?.kind === 'invoices' || match?.kind === 'purchases') && (
        <PaperPicker key={match.kind} row={row} match={match} onChange={setChosen} />
      )}
      {match?.kind === 'purchases' && !fits(match, row) && (
        <Button variant="text" icon="plus" label={t('books.purchases.add')} onPress={addPurchase} />
      )}
    </Sheet>
  );
}
