import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { spacing, typography, useAppTheme } from '../../theme';
import { FIELD_HEIGHT, FIELD_PADDING } from './FieldOutline';

interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed text box inside a `FieldOutline`, which shows the focus for it. */
export function BareInput({ style, ...input }: BareInputProps): ReactElement {
  const { palette, fonts } = useAppTheme();
  const text = {
    color: input.readOnly ? palette.muted : palette.text,
    fontFamily: fonts.default.fontFamily,
  };
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.tones.primary.text}
      {...input}
      style={[styles.input, text, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
