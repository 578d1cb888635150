import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Chips } from '../../../components';
import { type InvoiceFilter, NO_FILTER } from '../../../domain/invoices/filter';

const NAMES = ['all', 'open', 'overdue', 'proformas', 'drafts'] as const;

export const QUICK_FILTERS: Record<(typeof NAMES)[number], InvoiceFilter> = {
  all: NO_FILTER,
  open: { ...NO_FILTER, status: 'open' },
  overdue: { ...NO_FILTER, status: 'overdue' },
  proformas: { ...NO_FILTER, type: 'proforma', status: 'issued' },
  drafts: { ...NO_FILTER, status: 'draft' },
};

interface QuickFiltersProps {
  filter: InvoiceFilter;
  onChange(filter: InvoiceFilter): void;
}

export function QuickFilters({ filter, onChange }: QuickFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chips
      options={NAMES.map(value => ({ value, label: t(`invoices.list.quick.${value}`) }))}
      value={NAMES.filter(name => shallow(QUICK_FILTERS[name], filter))}
      onChange={name => onChange(QUICK_FILTERS[name])}
    />
  );
}
