import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useOnline } from '../../hooks/useOnline';
import { PAGE_MARGIN, radii, spacing, useAppTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useFeedbackStore } from './feedbackStore';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const online = useOnline();
  const showsSavedCopy = useStore(useFeedbackStore(), state => state.staleViews > 0);
  if (online && !showsSavedCopy) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette.tones.warning.tint }]}
    >
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text variant="caption" tone="warning" style={styles.text}>
        {t(showsSavedCopy ? 'common.offlineSavedCopy' : 'common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: PAGE_MARGIN,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.sm,
  },
  text: { flex: 1, fontWeight: '500' },
});
