import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider, Text } from 'react-native-paper';
import { darkTheme, lightTheme } from '../theme';

/** Shown in place of the app, before any language has been chosen. */
export function NotConfiguredScreen({ missing }: { missing: string[] }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <PaperProvider theme={theme}>
      <View style={[styles.page, { backgroundColor: theme.palette.page }]}>
        <Text variant="titleLarge" accessibilityRole="header">
          Aplicația nu este configurată
        </Text>
        <Text variant="bodyLarge">
          Completați setările Firebase de mai jos, apoi compilați din nou aplicația.
        </Text>
        <Text variant="titleLarge" accessibilityRole="header" style={styles.apart}>
          The app is not configured
        </Text>
        <Text variant="bodyLarge">Fill in the Firebase settings below, then build it again.</Text>
        <Text variant="titleSmall" selectable style={styles.apart}>
          src/config/firebaseSettings.ts
        </Text>
        <Text selectable>{missing.join(', ')}</Text>
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', gap: 8, padding: 24 },
  apart: { marginTop: 24 },
});
