import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer, KeyboardSafe, Logo, OfflineBanner, Page, Text } from '../../components';
import { PAGE_MARGIN, radii, shadows, spacing, useAppTheme } from '../../theme';

/** How far the first card reaches into the band. */
const OVERLAP = 56;
/** The band goes on above the page, so that pulling the page down shows no gap. */
const OVERSCROLL = 600;

/** The frame of the screens that come before there is a profile. Its first child is a card. */
export function Welcome({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { band, onBand, onBandMuted } = useAppTheme().palette;
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafe>
      <View style={{ backgroundColor: band, paddingTop: insets.top }}>
        <OfflineBanner />
      </View>
      <Page>
        <View style={[styles.band, { backgroundColor: band }]}>
          <View style={[styles.disc, styles.rightDisc, { backgroundColor: onBand }]} />
          <View style={[styles.disc, styles.leftDisc, { backgroundColor: onBand }]} />
          <View style={styles.logo}>
            <Logo size={80} />
          </View>
          <Text role="heading" style={[styles.name, { color: onBand }]}>
            Răboj
          </Text>
          <Text align="center" style={{ color: onBandMuted }}>
            {t('account.tagline')}
          </Text>
        </View>
        {children}
      </Page>
      <Footer />
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    overflow: 'hidden',
    marginTop: -OVERSCROLL,
    marginHorizontal: -PAGE_MARGIN,
    marginBottom: -OVERLAP - spacing.md,
    paddingTop: OVERSCROLL + spacing.xxl,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: OVERLAP + spacing.xxl,
    borderRadius: radii.xl,
  },
  disc: { position: 'absolute', aspectRatio: 1, borderRadius: radii.round, opacity: 0.06 },
  rightDisc: { width: 220, top: OVERSCROLL, right: -110 },
  leftDisc: { width: 260, bottom: -100, left: -130 },
  logo: { marginBottom: spacing.md, borderRadius: radii.xl, boxShadow: shadows.high },
  name: { fontSize: 34, lineHeight: 42, fontWeight: '800', letterSpacing: -0.5 },
});
