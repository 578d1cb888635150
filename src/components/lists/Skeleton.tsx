import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { radii, spacing, useAppTheme } from '../../theme';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

function Bar({ width }: { width: DimensionValue }): ReactElement {
  const { palette } = useAppTheme();
  return <View style={[styles.bar, { width, backgroundColor: palette.divider }]} />;
}

/** The outlines of cards that are still loading, fading down the page. */
export function Skeleton({ rows = 5 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} gap="md" style={{ opacity: 1 - row / rows }}>
          <Row justify="between">
            <Bar width="52%" />
            <Bar width="24%" />
          </Row>
          <Row justify="between">
            <Bar width="34%" />
            <Bar width="16%" />
          </Row>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  bar: { height: 13, borderRadius: radii.sm },
});
