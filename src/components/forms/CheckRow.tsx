import type { ReactElement } from 'react';
import { Icon } from '../display/Icon';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function CheckRow(props: ToggleProps): ReactElement {
  const mark = props.value ? (
    <Icon name="checkbox-marked" size={24} tone="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" size={24} />
  );
  return <ToggleRow {...props} role="checkbox" leading={mark} />;
}
