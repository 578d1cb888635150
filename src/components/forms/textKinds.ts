import { Platform, type TextInputProps } from 'react-native';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const figure: TextInputProps = {
  selectTextOnFocus: true,
  style: { textAlign: 'right', fontVariant: ['tabular-nums'] },
};

export type TextKind =
  | 'text'
  | 'phrase'
  | 'name'
  | 'multiline'
  | 'decimal'
  | 'signedDecimal'
  | 'integer'
  | 'digits'
  | 'code'
  | 'email'
  | 'password'
  | 'newPassword';

/** The keyboard, alignment and autofill that suit what is typed. */
export const TEXT_KINDS: Record<TextKind, TextInputProps> = {
  text: { autoCapitalize: 'sentences' },
  // Words that go into the middle of a sentence.
  phrase: { autoCapitalize: 'none' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: {
    multiline: true,
    style: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  },
  decimal: { ...figure, keyboardType: 'decimal-pad' },
  // iOS's number pads have no minus.
  signedDecimal: {
    ...figure,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  integer: { ...figure, keyboardType: 'number-pad' },
  digits: { keyboardType: 'number-pad', autoComplete: 'off' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  email: { ...verbatim, keyboardType: 'email-address', autoComplete: 'email' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
};
