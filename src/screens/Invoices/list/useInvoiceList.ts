import { useEffect } from 'react';
import { invoicesSource } from '../../../api/invoices';
import { draftsSource } from '../../../api/invoicesDrafts';
import { useCompany } from '../../../context/CompanyContext';
import { type Draft, withChanges } from '../../../domain/invoices/draft';
import { draftFits, type InvoiceFilter, invoiceFits } from '../../../domain/invoices/filter';
import type { Invoice } from '../../../domain/invoices/invoice';
import type { LiveList } from '../../../hooks/liveState';
import { useLiveList } from '../../../hooks/useLiveList';
import { useOutbox } from '../../../hooks/useOutbox';
import { useToday } from '../../../hooks/useToday';

const SCREENFUL = 8;

function useIssued(filter: InvoiceFilter, search: string): LiveList<Invoice> {
  const today = useToday();
  const source = invoicesSource(useCompany().id, filter, search);
  const fetched = useLiveList(filter.status === 'draft' ? null : source);
  const items = fetched.items.filter(invoice => invoiceFits(invoice, filter, today));

  // In order of due date, the first one that is not overdue ends the list.
  const hasEnded = source.orderBy !== undefined && items.length < fetched.items.length;
  const hasMore = fetched.hasMore && !hasEnded;
  const { loadMore } = fetched;
  const needsMore = hasMore && items.length < SCREENFUL;
  useEffect(() => {
    if (needsMore) {
      loadMore();
    }
  }, [needsMore, loadMore]);

  return { ...fetched, items, hasMore };
}

/** The drafts that fit, those that wait in the outbox too, and then the invoices. */
export function useInvoiceList(filter: InvoiceFilter, search: string): LiveList<Draft | Invoice> {
  const issued = useIssued(filter, search);
  const saved = useLiveList(draftsSource(useCompany().id));
  const waiting = useOutbox('draft').items.map(item => item.payload);
  const drafts = withChanges(saved.items, waiting).filter(draft =>
    draftFits(draft, filter, search),
  );
  return filter.status === 'draft'
    ? { ...saved, items: drafts }
    : { ...issued, items: [...drafts, ...issued.items] };
}
