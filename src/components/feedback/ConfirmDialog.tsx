import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { radii, spacing, useAppTheme } from '../../theme';
import { Button } from '../display/Button';
import { Text } from '../display/Text';
import { Column } from '../layout/Column';
import type { Question } from './feedbackStore';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  answer,
}: Question): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => answer(false)}
      contentContainerStyle={[styles.dialog, { backgroundColor: palette.card }]}
    >
      <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
        <Column>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!!message && <Text muted>{message}</Text>}
        </Column>
        <Column>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            variant="tonal"
            tone="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 400,
    maxHeight: '86%',
    borderRadius: radii.xl,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
});
