import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, radii, shadows, spacing, useAppTheme } from '../../theme';

const OVERLAP = 68;
/** The band goes on above the page, so that pulling the page down shows no gap. */
const OVERSCROLL = 600;

/** The first child of a `Page` or `Screen`: a raised card that overlaps the header band. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <View style={styles.frame}>
      <View style={[styles.band, { backgroundColor: palette.band }]} />
      <View style={[styles.card, { backgroundColor: palette.card }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: -spacing.xs },
  band: {
    position: 'absolute',
    top: -OVERSCROLL,
    left: -PAGE_MARGIN,
    right: -PAGE_MARGIN,
    height: OVERSCROLL + OVERLAP,
    borderRadius: radii.xl,
  },
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.xl, boxShadow: shadows.high },
});
