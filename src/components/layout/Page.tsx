import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_MARGIN, type Space, spacing } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from '../lists/FloatingButton';

interface PageProps {
  gap?: Space;
  /** Leaves room at the end for a `FloatingButton`. */
  underFloatingButton?: boolean;
  children: ReactNode;
}

/** A scrolling body within the page margin. */
export function Page({ gap = 'md', underFloatingButton, children }: PageProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap] },
        underFloatingButton && styles.clearance,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: PAGE_MARGIN, paddingTop: spacing.md },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
