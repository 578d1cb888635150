import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type FlexProps, flexStyle } from './flex';

interface RowProps extends FlexProps {
  /** Each child's share of the width, in order. A child of weight 0 keeps its own width. */
  weights?: readonly number[];
  wrap?: boolean;
}

export function Row({ weights, wrap, children, ...layout }: RowProps): ReactElement {
  // Fields line up by their tops, so that an error under one does not move the others.
  const align = layout.align ?? (weights ? 'start' : 'center');
  return (
    <View style={[styles.row, wrap && styles.wrap, flexStyle({ ...layout, align })]}>
      {weights
        ? Children.map(
            children,
            (child, index) =>
              child && <View style={weights[index] > 0 && { flex: weights[index] }}>{child}</View>,
          )
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
