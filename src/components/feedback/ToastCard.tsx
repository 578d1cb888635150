import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PAGE_MARGIN, radii, shadows, spacing, useAppTheme } from '../../theme';
import { Button } from '../display/Button';
import { Icon } from '../display/Icon';
import { IconButton } from '../display/IconButton';
import { Text } from '../display/Text';
import { Row } from '../layout/Row';
import { useFeedbackStore } from './feedbackStore';

/** Leaves the header's back arrow and buttons within reach. */
const BELOW_HEADER = 68;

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
  const { text, tint } = palette.tones[toast.tone];
  const colors = { backgroundColor: tint, borderColor: text };

  return (
    <View role="alert" style={[styles.card, colors, { marginTop: insets.top + BELOW_HEADER }]}>
      <Row gap="none">
        <Icon name={toast.icon} size={24} tone={toast.tone} />
        <Text variant="label" style={styles.text}>
          {toast.text}
        </Text>
        <IconButton plain icon="close" label={t('common.closeMessage')} onPress={close} />
      </Row>
      {toast.retry && (
        <Button
          variant="text"
          tone={toast.tone}
          icon="refresh"
          label={t('common.retry')}
          onPress={retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: PAGE_MARGIN,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    boxShadow: shadows.high,
  },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
