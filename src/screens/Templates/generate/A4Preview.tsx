import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../../context/ServicesContext';
import { draftPage, type Filling } from '../../../domain/templates/pages';
import { useToday } from '../../../hooks/useToday';
import { useAppTheme } from '../../../theme';

export function A4Preview({ filling }: { filling: Filling }): ReactElement {
  const { HtmlView } = useDevice();
  const today = useToday();
  const color = useAppTheme().palette.page;
  const [width, setWidth] = useState(useWindowDimensions().width);
  return (
    <View style={styles.fill} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <HtmlView html={draftPage(filling, today, { width, color })} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
