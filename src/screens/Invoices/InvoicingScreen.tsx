import type { ReactNode } from 'react';

export function InvoicingScreen(): ReactNode {
  return null;
}
