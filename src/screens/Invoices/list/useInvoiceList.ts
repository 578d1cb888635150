import { invoicesSource } from '../../../api/invoices';
import { draftsSource } from '../../../api/invoicesDrafts';
import { useCompany } from '../../../context/CompanyContext';
import { type Draft, withChanges } from '../../../domain/invoices/draft';
import {
  admitsDrafts,
  draftFits,
  type InvoiceFilter,
  invoiceFits,
} from '../../../domain/invoices/filter';
import type { Invoice } from '../../../domain/invoices/invoice';
import { useLiveList } from '../../../hooks/useLiveList';
import { useOutbox } from '../../../hooks/useOutbox';
import { useToday } from '../../../hooks/useToday';
import { type SiftedList, useSifted } from './useSifted';

function useIssued(filter: InvoiceFilter, search: string): SiftedList<Invoice> {
  const today = useToday();
  const source = invoicesSource(useCompany().id, filter, search);
  const fetched = useLiveList(filter.status === 'draft' ? null : source);
  const kept = fetched.items.filter(invoice => invoiceFits(invoice, filter, today));
  // In order of due date, the first one that is not overdue ends the list.
  const hasEnded = source.orderBy !== undefined && kept.length < fetched.items.length;
  return useSifted({ ...fetched, hasMore: fetched.hasMore && !hasEnded }, kept);
}

/** Those that wait in the outbox too. */
function useDrafts(filter: InvoiceFilter, search: string): SiftedList<Draft> {
  const source = draftsSource(useCompany().id);
  const saved = useLiveList(admitsDrafts(filter) ? source : null);
  const waiting = useOutbox('draft').items.map(item => item.payload);
  const kept = withChanges(saved.items, waiting).filter(draft => draftFits(draft, filter, search));
  return useSifted(saved, kept);
}

/** The drafts that fit, and then the invoices. */
export function useInvoiceList(filter: InvoiceFilter, search: string): SiftedList<Draft | Invoice> {
  const issued = useIssued(filter, search);
  const drafts = useDrafts(filter, search);
  return filter.status === 'draft'
    ? drafts
    : { ...issued, items: [...drafts.items, ...issued.items] };
}
