import { isValidElement, type ReactElement, type ReactNode } from 'react';
import type { Bani } from '../../domain/money/bani';
import type { IconName, Tone } from '../../theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Amount } from './Amount';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** What fits beside an icon in half of a small phone: `99.999,99`. */
const CHARACTERS_BESIDE_ICON = 9;

export interface StatProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  amount?: Bani;
  /** For a figure that is not money. */
  value?: ReactNode;
}

/** A labelled figure that shares a `Row` equally with its neighbours. */
export function Stat({ label, icon, tone, amount, value }: StatProps): ReactElement {
  const figure = isValidElement(value) ? value : <Text variant="heading">{value}</Text>;
  const fitTo = icon && CHARACTERS_BESIDE_ICON;
  return (
    <Row flex={1}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column flex={1} gap="none">
        <Text variant="caption" muted>
          {label}
        </Text>
        {amount === undefined ? figure : <Amount value={amount} fitTo={fitTo} />}
      </Column>
    </Row>
  );
}
