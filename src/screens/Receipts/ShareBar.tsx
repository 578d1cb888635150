import type { ReactElement } from 'react';
import { Amount, Column, DetailRow, ProgressBar } from '../../components';
import type { Bani } from '../../domain/money/bani';
import type { Tone } from '../../theme';

interface ShareBarProps {
  label: string;
  amount: Bani;
  /** The amount that fills the bar. */
  whole: Bani;
  tone?: Tone;
}

export function ShareBar({ label, amount, whole, tone }: ShareBarProps): ReactElement {
  return (
    <Column gap="xs">
      <DetailRow
        label={label}
        value={<Amount size="small" value={amount} muted={amount === 0} />}
      />
      <ProgressBar label={label} tone={tone} fraction={amount > 0 ? amount / whole : 0} />
    </Column>
  );
}
