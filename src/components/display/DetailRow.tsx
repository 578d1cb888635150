import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as an `Amount`. A blank shows as a dash. */
  value: ReactNode;
  /** For the total under a run of rows. */
  strong?: boolean;
}

export function DetailRow({ label, value, strong }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant={strong ? 'heading' : 'detail'} muted={!strong} style={styles.label}>
        {label}
      </Text>
      {isValidElement(value) ? (
        value
      ) : (
        <Text selectable variant={strong ? 'heading' : 'label'} align="right" style={styles.value}>
          {String(value ?? '') || '–'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 1, maxWidth: '60%' },
  value: { flex: 1 },
});
