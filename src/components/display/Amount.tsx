import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { type Bani, formatAmount } from '../../domain/money/bani';
import type { Tone } from '../../theme';
import { Text } from './Text';

const SIZES = {
  small: { figure: { fontSize: 14, lineHeight: 19, fontWeight: '500' }, unit: { fontSize: 14 } },
  medium: { figure: { fontSize: 16, lineHeight: 21, fontWeight: '700' }, unit: { fontSize: 12 } },
  large: { figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' }, unit: { fontSize: 17 } },
  hero: { figure: { fontSize: 36, lineHeight: 44, fontWeight: '800' }, unit: { fontSize: 18 } },
} satisfies Record<string, { figure: TextStyle; unit: TextStyle }>;

interface AmountProps {
  value: Bani;
  size?: keyof typeof SIZES;
  tone?: Tone;
  muted?: boolean;
  /** Puts a plus before an amount above zero. A minus always shows. */
  signed?: boolean;
}

export function Amount({ value, size = 'medium', tone, muted, signed }: AmountProps): ReactElement {
  const { figure, unit } = SIZES[size];
  const sign = signed && value > 0 ? '+' : '';
  return (
    <Text
      tone={tone}
      muted={muted}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.figure, figure]}
    >
      {sign + formatAmount(value)}
      <Text tone={tone} muted={muted} style={[figure, styles.unit, unit]}>
        {' lei'}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  unit: { fontWeight: '500' },
});
