import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, radii, spacing, type Tone, useAppTheme } from '../../theme';
import type { Action } from '../types';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  positive: 'check-circle-outline',
  negative: 'alert-circle-outline',
  warning: 'alert-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, title, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={[styles.notice, { backgroundColor: palette.tones[tone].tint }]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} tone={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="label" bold tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="detail" tone={tone}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button icon="arrow-right" {...action} variant="text" tone={tone} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  words: { flex: 1 },
  action: { alignItems: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.md },
});
