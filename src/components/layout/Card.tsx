import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radii, type Space, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../display/Touchable';
import { Divider } from './Divider';

interface CardProps {
  /** Children run edge to edge with a line between them, and bring their own padding. */
  divided?: boolean;
  gap?: Space;
  onPress?(): void;
  /** The accessible name, when the card's own text would not do. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function withDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

export function Card({
  divided,
  gap = 'sm',
  onPress,
  label,
  style,
  children,
}: CardProps): ReactElement {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.card, borderColor: palette.divider };
  const inside = !divided && [styles.padded, { gap: spacing[gap] }];
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, colors, inside, style]}>
      {divided ? withDividers(children) : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.md },
});
