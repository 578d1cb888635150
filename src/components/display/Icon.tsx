import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { type IconName, type Tone, useAppTheme } from '../../theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on a filled background, where no tone applies. */
  color?: string;
}

export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const { palette } = useAppTheme();
  const toned = tone ? palette.tones[tone].text : palette.muted;
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? toned} />;
}
