import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useAppTheme } from '../../theme';
import { Text } from '../display/Text';
import { FIELD_PADDING, FieldOutline, fieldTone } from './FieldOutline';

/** What every input takes. */
export interface InputProps {
  /** Also its accessible name. */
  label: string;
  /** Under the field, until an error takes its place. */
  hint?: string;
  error?: string;
  placeholder?: string;
  disabled?: boolean;
}

interface FieldFrameProps extends Pick<InputProps, 'label' | 'hint' | 'error'> {
  focused?: boolean;
  children: ReactNode;
}

const LABEL_HEIGHT = 24;

/** An outline with the label set into its top edge, and the error or hint under it. */
export function FieldFrame({
  label,
  hint,
  error,
  focused,
  children,
}: FieldFrameProps): ReactElement {
  const { palette } = useAppTheme();
  const state = { focused, invalid: !!error };
  const note = error || hint;
  return (
    <View style={styles.frame}>
      <FieldOutline {...state}>{children}</FieldOutline>
      <View style={styles.labelLine}>
        <View style={styles.label}>
          <View style={[styles.notch, { backgroundColor: palette.card }]} />
          <Text
            aria-hidden
            variant="caption"
            muted
            tone={fieldTone(state)}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </Text>
        </View>
      </View>
      {!!note && (
        <Text
          aria-live="polite"
          variant="caption"
          muted
          tone={error ? 'negative' : undefined}
          style={styles.note}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: spacing.sm },
  labelLine: {
    position: 'absolute',
    top: spacing.sm - LABEL_HEIGHT / 2,
    left: FIELD_PADDING - spacing.xs,
    right: spacing.xs,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
  notch: { position: 'absolute', top: LABEL_HEIGHT / 2 - 0.5, left: 0, right: 0, height: 4 },
  note: { paddingTop: spacing.xs, paddingLeft: FIELD_PADDING },
});
