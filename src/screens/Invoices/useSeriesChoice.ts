import { seriesSource } from '../../api/companies';
import type { Option } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import type { InvoiceType } from '../../domain/invoices/invoice';
import { usualSeries } from '../../domain/invoices/usualSeries';
import { useLiveList } from '../../hooks/useLiveList';

/** The series of a type, and the one to use: the usual one, unless one of them was picked. */
export function useSeriesChoice(
  type: InvoiceType,
  picked: string,
): { options: Option<string>[]; series: string } {
  const { items } = useLiveList(seriesSource(useCompany().id));
  const names = items.filter(({ kind }) => kind === type).map(({ id }) => id);
  return {
    options: names.map(name => ({ value: name, label: name })),
    series: names.includes(picked) ? picked : (usualSeries(items, type)?.id ?? picked),
  };
}
