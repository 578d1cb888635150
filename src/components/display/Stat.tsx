import { isValidElement, type ReactElement, type ReactNode } from 'react';
import type { Bani } from '../../domain/money/bani';
import type { IconName, Tone } from '../../theme';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Amount } from './Amount';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** From 100.000 lei on, a figure no longer fits beside an icon in half of a small phone. */
const WIDE_AMOUNT: Bani = 10_000_000;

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
  const plainFigure = isValidElement(value) ? value : <Text variant="heading">{value}</Text>;
  const figure = amount === undefined ? plainFigure : <Amount value={amount} />;
  const isWide = Math.abs(amount ?? 0) >= WIDE_AMOUNT;
  return (
    <Column flex={1} gap="xs" justify="center">
      <Row>
        {icon && <IconTile icon={icon} tone={tone} />}
        <Column flex={1} gap="none">
          <Text variant="caption" muted>
            {label}
          </Text>
          {!isWide && figure}
        </Column>
      </Row>
      {isWide && figure}
    </Column>
  );
}
