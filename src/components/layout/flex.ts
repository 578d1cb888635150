import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { type Space, spacing } from '../../theme';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
} as const;
const JUSTIFY = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

export interface FlexProps {
  gap?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Its share of the parent's free room. */
  flex?: number;
  padding?: Space;
  children?: ReactNode;
}

export function flexStyle({
  gap = 'sm',
  align = 'stretch',
  justify = 'start',
  padding = 'none',
  flex,
}: FlexProps): ViewStyle {
  return {
    flex,
    gap: spacing[gap],
    padding: spacing[padding],
    alignItems: ALIGN[align],
    justifyContent: JUSTIFY[justify],
  };
}
