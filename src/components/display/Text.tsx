import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { type TextVariant, type Tone, typography, useAppTheme } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  muted?: boolean;
  tone?: Tone;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function Text({
  variant = 'body',
  muted,
  tone,
  bold,
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const { palette } = useAppTheme();
  const plainColor = muted ? palette.muted : palette.text;
  const color = tone ? palette.tones[tone].text : plainColor;
  const { lineHeight, ...font } = typography[variant];
  // Fitting leaves a set line height as it is, so iOS can go on shrinking until nothing is legible.
  const line = !rest.adjustsFontSizeToFit && { lineHeight };
  return (
    <PaperText
      {...rest}
      style={[font, line, { color, textAlign: align }, bold && styles.bold, style]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
});
