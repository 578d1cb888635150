import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Bani, formatAmount } from '../../domain/money/bani';
import type { Tone } from '../../theme';
import { Text } from './Text';

const SIZES = {
  small: { figure: 14, unit: 14, line: { lineHeight: 19, fontWeight: '500' } },
  medium: { figure: 16, unit: 12, line: { lineHeight: 21, fontWeight: '700' } },
  large: { figure: 24, unit: 17, line: { lineHeight: 30, fontWeight: '800' } },
  hero: { figure: 36, unit: 18, line: { lineHeight: 44, fontWeight: '800' } },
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
  const { figure, unit, line } = SIZES[size];
  const text = (signed && value > 0 ? '+' : '') + formatAmount(value);
  const scale = fitTo ? Math.min(1, (fitTo + UNIT_WIDTH) / (text.length + UNIT_WIDTH)) : 1;
  return (
    <Text
      tone={tone}
      muted={muted}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figure, line, { fontSize: figure * scale }]}
    >
      {text}
      <Text tone={tone} muted={muted} style={[line, styles.unit, { fontSize: unit * scale }]}>
        {' lei'}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  unit: { fontWeight: '500' },
});
