import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { purchasesSource } from '../../../api/books';
import { invoicesSource } from '../../../api/invoices';
import {
  Button,
  Card,
  CheckRow,
  FailedState,
  SearchBox,
  Section,
  Skeleton,
  Text,
} from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import { formatDay } from '../../../domain/dates/format';
import { NO_FILTER } from '../../../domain/invoices/filter';
import { formatLei } from '../../../domain/money/bani';
import { leftToShare, type Match, type Part, surplusOf } from '../../../domain/statements/match';
import {
  goesWith,
  paperOfInvoice,
  paperOfPurchase,
  partOf,
} from '../../../domain/statements/matching/openPaper';
import type { BankRow } from '../../../domain/statements/statement';
import { dotted } from '../../../domain/text/dotted';
import { useDebounced } from '../../../hooks/useDebounced';
import { useLiveList } from '../../../hooks/useLiveList';

interface PaperPickerProps {
  row: BankRow;
  match: Extract<Match, { parts: Part[] }>;
  onChange(match: Match): void;
}

/** Shares a row's money among open papers. Each one ticked takes all that it can. */
export function PaperPicker(props: PaperPickerProps): ReactElement {
  const { t } = useTranslation();
  const { row, match, onChange } = props;
  const { kind, parts, isOverpaid = false } = match;
  const surplus = surplusOf(match, row);
  return (
    <>
      {parts.length > 0 && (
        <Card>
          {parts.map(part => (
            <CheckRow
              key={part.id}
              value
              label={part.label}
              hint={formatLei(part.amount)}
              onChange={() => onChange({ kind, parts: parts.filter(other => other !== part) })}
            />
          ))}
          {surplus > 0 && (
            <CheckRow
              value={isOverpaid}
              label={t('statements.row.surplus', { amount: formatLei(surplus) })}
              hint={t('books.events.kinds.overpaymentReceived.hint')}
              onChange={() => onChange({ kind, parts, isOverpaid: !isOverpaid })}
            />
          )}
        </Card>
      )}
      {leftToShare(row, parts) > 0 && !isOverpaid && <OpenPapers {...props} />}
    </>
  );
}

function OpenPapers({ row, match: { kind, parts }, onChange }: PaperPickerProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useCompany();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const invoices = useLiveList(
    kind === 'invoices' ? invoicesSource(id, { ...NO_FILTER, status: 'open' }, search) : null,
  );
  const purchases = useLiveList(kind === 'purchases' ? purchasesSource(id, 'open', search) : null);
  const list = kind === 'invoices' ? invoices : purchases;
  const left = leftToShare(row, parts);
  const papers = [
    ...invoices.items.map(invoice => paperOfInvoice(invoice, null)),
    ...purchases.items.map(paperOfPurchase),
  ].filter(paper => goesWith(paper, row) && !parts.some(part => part.id === paper.id));

  return (
    <Section title={t('statements.row.leftToShare', { amount: formatLei(left) })}>
      <SearchBox value={typed} onChange={setTyped} placeholder={t('statements.row.search')} />
      {papers.length > 0 && (
        <Card>
          {papers.map(paper => (
            <CheckRow
              key={paper.id}
              value={false}
              label={dotted(paper.number, paper.partyName)}
              hint={dotted(
                formatDay(paper.date),
                t('books.purchase.rest', { amount: formatLei(paper.open) }),
              )}
              onChange={() => onChange({ kind, parts: [...parts, partOf(paper, left)] })}
            />
          ))}
        </Card>
      )}
      {list.status === 'loading' && <Skeleton rows={2} />}
      {list.status === 'failed' && <FailedState problem={list.problem} onRetry={list.retry} />}
      {list.status === 'ready' && papers.length === 0 && (
        <Text muted>{t('statements.row.noPapers')}</Text>
      )}
      {list.hasMore && (
        <Button variant="text" label={t('common.showMore')} onPress={list.loadMore} />
      )}
    </Section>
  );
}
