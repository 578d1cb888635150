import type { ReactElement } from 'react';
import { Icon } from '../display/Icon';
import { ToggleRow, type ToggleProps } from './ToggleRow';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface CheckRowProps extends ToggleProps {
  /** `radio` for one choice among several rows. */
  role?: keyof typeof MARKS;
}

export function CheckRow({ role = 'checkbox', ...toggle }: CheckRowProps): ReactElement {
  const { on, off } = MARKS[role];
  const mark = toggle.value ? (
    <Icon name={on} size={24} tone="primary" />
  ) : (
    <Icon name={off} size={24} />
  );
  return <ToggleRow {...toggle} role={role} leading={mark} />;
}
