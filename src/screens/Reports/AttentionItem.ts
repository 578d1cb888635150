import type { IconName, Tone } from '../../theme';

/** A row of the dashboard's "needs attention". Each area has a hook that gives its few most urgent. */
export interface AttentionItem {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}
