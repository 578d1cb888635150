import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, spacing, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from '../display/Touchable';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { HeaderButton } from './HeaderButton';
import { Row } from './Row';

/** The characters that fit on a small phone. A longer title is set smaller. */
const MAX_LARGE_TITLE = { alone: 28, besideActions: 20 };

interface HeaderBandProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?(): void;
  onTitlePress?(): void;
  /** Tells a screen reader what pressing the title does. */
  titleHint?: string;
}

/** The top of every screen, which is why it carries the offline banner. */
export function HeaderBand({
  title,
  subtitle,
  actions,
  onBack,
  onTitlePress,
  titleHint,
}: HeaderBandProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const room = actions ? MAX_LARGE_TITLE.besideActions : MAX_LARGE_TITLE.alone;
  return (
    <View style={{ backgroundColor: palette.band, paddingTop: insets.top }}>
      <View style={[styles.bar, onBack && styles.barWithBack]}>
        {onBack && <HeaderButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <Touchable onPress={onTitlePress} accessibilityHint={titleHint} style={styles.titles}>
          <Row gap="xs">
            <Text
              role="heading"
              variant={title.length > room ? 'heading' : 'title'}
              numberOfLines={2}
              style={[styles.title, { color: palette.onBand }]}
            >
              {title}
            </Text>
            {onTitlePress && <Icon name="chevron-down" color={palette.onBand} />}
          </Row>
          {!!subtitle && (
            <Text variant="caption" numberOfLines={2} style={{ color: palette.onBandMuted }}>
              {subtitle}
            </Text>
          )}
        </Touchable>
        {actions}
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: PAGE_MARGIN,
    paddingRight: PAGE_MARGIN - 2,
  },
  barWithBack: { paddingLeft: spacing.sm, paddingRight: spacing.sm },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  title: { flexShrink: 1 },
});
