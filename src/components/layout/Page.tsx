import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN, type Space, spacing } from '../../theme';

interface PageProps {
  gap?: Space;
  children: ReactNode;
}

/** A scrolling body within the page margin. */
export function Page({ gap = 'md', children }: PageProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN, paddingTop: spacing.md },
});
