import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, spacing, type Tone } from '../../theme';
import { Button } from '../display/Button';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Column } from '../layout/Column';
import type { Action } from '../types';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Column gap="xs">
        {!!title && (
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
        )}
        <Text muted align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="tonal" />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
});
