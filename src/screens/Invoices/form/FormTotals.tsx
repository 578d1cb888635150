import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../../context/CompanyContext';
import { readableLines } from '../../../domain/invoices/typedLine';
import { useKeyboardShown } from '../../../hooks/useKeyboardShown';
import { TotalRows } from '../TotalRows';
import type { InvoiceControl } from './types';

export function FormTotals({ control }: { control: InvoiceControl }): ReactElement {
  const { vatPayer } = useCompany();
  const lines = useWatch({ control, name: 'lines' });
  // Above the keyboard, a small phone has room for one pinned row only.
  const isTyping = useKeyboardShown();
  return <TotalRows lines={readableLines(lines, vatPayer)} showsVat={vatPayer && !isTyping} />;
}
