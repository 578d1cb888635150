import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCompany } from '../../../context/CompanyContext';
import { readableLines } from '../../../domain/invoices/typedLine';
import { TotalRows } from '../TotalRows';
import type { InvoiceControl } from './InvoiceForm';

export function FormTotals({ control }: { control: InvoiceControl }): ReactElement {
  const { vatPayer } = useCompany();
  const lines = useWatch({ control, name: 'lines' });
  return <TotalRows lines={readableLines(lines, vatPayer)} sellerPaysVat={vatPayer} />;
}
