import type { IconName } from '../theme';

/** Something that the user can do, shown as a button, a link or a row of a menu. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export type OptionValue = string | number | boolean | null;

/** One choice of a segmented bar, a row of chips or a select. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}
