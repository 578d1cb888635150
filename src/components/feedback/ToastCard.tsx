import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { Button } from '../display/Button';
import { IconButton } from '../display/IconButton';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';
import { useFeedbackStore } from './feedbackStore';

/** Leaves the header's back arrow and buttons within reach. */
const BELOW_HEADER = 56;

export function ToastCard(): ReactElement | null {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const store = useFeedbackStore();
  const toast = useStore(store, state => state.toast);
  if (!toast) {
    return null;
  }

  const close = (): void => store.setState({ toast: null });
  const retry = (): void => {
    close();
    toast.retry?.();
  };
  const colors = { backgroundColor: palette.card, borderColor: palette.tones[toast.tone].text };

  return (
    <View role="alert" style={[styles.card, colors, { marginTop: insets.top + BELOW_HEADER }]}>
      <Row gap="none">
        <IconTile icon={toast.icon} tone={toast.tone} />
        <Text variant="label" style={styles.text}>
          {toast.text}
        </Text>
        <IconButton plain icon="close" label={t('common.closeMessage')} onPress={close} />
      </Row>
      {toast.retry && (
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: shadows.high,
  },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
