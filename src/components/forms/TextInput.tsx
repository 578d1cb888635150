import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../display/IconButton';
import { Text } from '../display/Text';
import { BareInput } from './BareInput';
import { FieldFrame, type InputProps } from './FieldFrame';
import { FIELD_PADDING } from './FieldOutline';
import { TEXT_KINDS, type TextKind } from './textKinds';

export interface TextInputProps extends InputProps {
  value: string;
  kind?: TextKind;
  /** A unit after the text, such as `lei`. */
  suffix?: string;
  /** A plain `IconButton` inside the outline. */
  trailing?: ReactNode;
  autoFocus?: boolean;
  onChange(text: string): void;
  onBlur?(): void;
  /** The keyboard's return key. */
  onSubmit?(): void;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  hint,
  error,
  disabled,
  kind = 'text',
  suffix,
  trailing,
  onChange,
  onBlur,
  onSubmit,
  ...input
}: TextInputProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { secureTextEntry: isSecret, ...behaviour } = TEXT_KINDS[kind];
  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused}>
      <BareInput
        {...behaviour}
        {...input}
        aria-label={label}
        accessibilityHint={error || hint}
        readOnly={disabled}
        secureTextEntry={isSecret && !revealed}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
      />
      {!!suffix && (
        <Text variant="detail" muted style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {isSecret && (
        <IconButton
          plain
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  suffix: { marginLeft: -spacing.xs, paddingRight: FIELD_PADDING },
});
