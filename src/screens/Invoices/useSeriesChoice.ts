import { seriesSource } from '../../api/companies';
import type { Option } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { currentSeries, formatNextNumber, isUsed } from '../../domain/companies/series';
import type { InvoiceType } from '../../domain/invoices/invoice';
import { useLiveList } from '../../hooks/useLiveList';

interface SeriesChoice {
  options: Option<string>[];
  series: string;
  /** The number that the series starts with; null once it is in use. */
  firstNumber: string | null;
}

/** The series of a type, and the one to use: the current one, unless another was picked. */
export function useSeriesChoice(type: InvoiceType, picked: string): SeriesChoice {
  const { items } = useLiveList(seriesSource(useCompany().id));
  const ofType = items.filter(({ kind }) => kind === type);
  const chosen = ofType.find(({ id }) => id === picked) ?? currentSeries(ofType);
  return {
    options: ofType.map(({ id }) => ({ value: id, label: id })),
    series: chosen?.id ?? picked,
    firstNumber: chosen && !isUsed(chosen) ? formatNextNumber(chosen) : null,
  };
}
