import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../display/Button';
import { Text } from '../display/Text';
import type { Action } from '../types';
import { Column } from './Column';

interface SectionProps {
  title: string;
  note?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {!!note && (
          <Text variant="caption" muted align="right" style={styles.note}>
            {note}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="text" />
          </View>
        )}
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 28 },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
  action: { margin: -spacing.sm },
});
