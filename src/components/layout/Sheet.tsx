import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, radii, spacing, useAppTheme } from '../../theme';
import { IconButton } from '../display/IconButton';
import { Text } from '../display/Text';
import { FeedbackLayer } from '../feedback/FeedbackLayer';
import { useFeedbackStore } from '../feedback/feedbackStore';
import { useConfirmDiscard } from '../feedback/useConfirmDiscard';
import { Footer } from './Footer';
import { KeyboardSafe } from './KeyboardSafe';
import { Page } from './Page';
import { usePresentation } from './usePresentation';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Off for a body that scrolls by itself, such as a `PagedList`. The sheet is then full height. */
  scroll?: boolean;
  /** It holds unsaved edits, so closing it asks first. */
  dirty?: boolean;
  footer?: ReactNode;
  onClose(): void;
  /** On iOS, once it has left the screen. */
  onDismiss?(): void;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  scroll = true,
  dirty,
  footer,
  onClose,
  onDismiss,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const feedback = useFeedbackStore();
  const confirmDiscard = useConfirmDiscard();
  const { key, onShow } = usePresentation(visible);

  async function requestClose(): Promise<void> {
    // A modal takes Android's back button, even from a question that shows above it.
    const { question } = feedback.getState();
    if (question) {
      question.answer(false);
    } else if (!dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Modal
      key={key}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={onShow}
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      <FeedbackLayer backgroundColor={palette.scrim}>
        <KeyboardSafe>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={[scroll && styles.fill, { minHeight: insets.top + spacing.xl }]}
          />
          <View style={[styles.panel, !scroll && styles.fill, { backgroundColor: palette.page }]}>
            <View style={styles.heading}>
              <Text role="heading" variant="title" style={styles.fill}>
                {title}
              </Text>
              <IconButton plain icon="close" label={t('common.close')} onPress={requestClose} />
            </View>
            {scroll ? <Page>{children}</Page> : <View style={styles.fill}>{children}</View>}
            <Footer>{footer}</Footer>
          </View>
        </KeyboardSafe>
      </FeedbackLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: PAGE_MARGIN,
    paddingRight: spacing.xs,
  },
});
