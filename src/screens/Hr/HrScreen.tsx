import type { ReactNode } from 'react';

export function HrScreen(): ReactNode {
  return null;
}
