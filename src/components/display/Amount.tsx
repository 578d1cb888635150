import type { ReactElement } from 'react';
import { Text as Span, StyleSheet } from 'react-native';
import { type Bani, formatAmount } from '../../domain/money/bani';
import type { Tone } from '../../theme';
import { Text } from './Text';

const SIZES = {
  small: { figure: 14, unit: 14, fontWeight: '500' },
  medium: { figure: 16, unit: 12, fontWeight: '700' },
  large: { figure: 24, unit: 17, fontWeight: '800' },
  hero: { figure: 36, unit: 18, fontWeight: '800' },
} as const;

/** The small `lei` is about as wide as this many digits. */
const UNIT_WIDTH = 2;

interface AmountProps {
  value: Bani;
  size?: keyof typeof SIZES;
  tone?: Tone;
  muted?: boolean;
  /** Puts a plus before an amount above zero. A minus always shows. */
  signed?: boolean;
  /** How many characters there is room for. A longer figure is set smaller. */
  fitTo?: number;
}

export function Amount({
  value,
  size = 'medium',
  tone,
  muted,
  signed,
  fitTo,
}: AmountProps): ReactElement {
  const { figure, unit, fontWeight } = SIZES[size];
  const text = (signed && value > 0 ? '+' : '') + formatAmount(value);
  const scale = fitTo ? Math.min(1, (fitTo + UNIT_WIDTH) / (text.length + UNIT_WIDTH)) : 1;
  return (
    <Text
      tone={tone}
      muted={muted}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figure, { fontWeight, fontSize: figure * scale }]}
    >
      {text}
      <Span style={[styles.unit, { fontSize: unit * scale }]}> lei</Span>
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'], paddingVertical: 1 },
  unit: { fontWeight: '500' },
});
