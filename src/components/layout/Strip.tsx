import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN, spacing } from '../../theme';

/** A row that scrolls sideways, through the page margin to the edges of the screen. */
export function Strip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  content: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
});
