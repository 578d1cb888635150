import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart as KitLineChart } from 'react-native-chart-kit/v2';
import { formatLei } from '../../domain/money/bani';
import {
  axisMarksOf,
  type ChartPoint,
  type ChartUnit,
  formatAxisMark,
} from '../../domain/reports/chart';
import { useAppTheme } from '../../theme';

const HEIGHT = 180;

interface LineChartProps {
  /** Starts its accessible name, which goes on to read out every point. */
  label: string;
  points: ChartPoint[];
  unit: ChartUnit;
}

/** Takes the width of its container. `lineChartSvg` draws the same for a printed page. */
export function LineChart({ label, points, unit }: LineChartProps): ReactElement {
  const { palette, fonts } = useAppTheme();
  const [width, setWidth] = useState(0);
  const marks = axisMarksOf(points, unit);
  const spoken = points.map(
    point => `${point.label} ${unit === 'money' ? formatLei(point.value) : point.value}`,
  );

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && points.length > 0 && (
        <KitLineChart
          // Otherwise the axis can keep the labels of its previous scale.
          key={marks.join()}
          accessibilityLabel={`${label}: ${spoken.join('; ')}`}
          data={points}
          xKey="label"
          series={[{ yKey: 'value', label, strokeWidth: 2.5 }]}
          width={width}
          height={HEIGHT}
          area
          showHorizontalGridLines
          legend={false}
          labelStrategy="skip"
          yDomain={[marks[0], marks[marks.length - 1]]}
          formatYLabel={mark => formatAxisMark(mark, unit)}
          theme={{
            background: palette.card,
            plotBackground: palette.card,
            grid: palette.divider,
            axis: palette.divider,
            text: palette.text,
            mutedText: palette.muted,
            typography: { fontFamily: fonts.bodySmall.fontFamily },
            series: [palette.tones.primary.text],
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
});
