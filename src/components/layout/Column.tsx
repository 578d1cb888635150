import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type FlexProps, flexStyle } from './flex';

export function Column({ children, ...layout }: FlexProps): ReactElement {
  return <View style={flexStyle(layout)}>{children}</View>;
}
