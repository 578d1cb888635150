import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, radii, shadows, spacing, useAppTheme } from '../../theme';

/** The pinned end of a screen or sheet. Even empty, it keeps the body clear of the home bar. */
export function Footer({ children }: { children?: ReactNode }): ReactElement {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!children) {
    return <View style={{ height: insets.bottom }} />;
  }
  const paddingBottom = insets.bottom + spacing.md;
  return (
    <View style={[styles.footer, { backgroundColor: palette.card, paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: PAGE_MARGIN,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    boxShadow: shadows.upward,
  },
});
