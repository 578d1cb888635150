import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN, spacing } from '../../theme';

/** Controls that stay put, within the page margin, while the list under them scrolls. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md },
});
