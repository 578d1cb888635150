import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../layout/Card';
import { Stat, type StatProps } from './Stat';

interface StatTileProps extends StatProps {
  onPress?(): void;
}

export function StatTile({ onPress, ...stat }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Stat {...stat} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
});
