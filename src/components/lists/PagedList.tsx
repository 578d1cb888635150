import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveList } from '../../hooks/liveState';
import { PAGE_MARGIN, spacing } from '../../theme';
import { Button } from '../display/Button';
import { useStaleBanner } from '../feedback/useStaleBanner';
import { Column } from '../layout/Column';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FailedState } from './FailedState';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Skeleton } from './Skeleton';

// By default FlashList would scroll to keep a new first row out of sight.
const SHOW_NEW_ROWS = { disabled: true };

interface PagedListProps<Item> {
  list: LiveList<Item>;
  /** Rows are reused with their state, so keep edits outside them. */
  renderItem(item: Item): ReactElement | null;
  empty: EmptyStateProps;
  /** Scrolls with the rows, and stays mounted in every state. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
  footer,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  useStaleBanner(list.stale);
  const isEmpty = list.items.length === 0;
  const canLoadMore = list.status === 'ready' && list.hasMore;
  return (
    <FlashList
      data={list.items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.spaced}>{renderItem(item)}</View>}
      onEndReached={canLoadMore ? list.loadMore : undefined}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.spaced}>{header}</View> : null}
      ListFooterComponent={
        <Column>
          {list.status === 'loading' && <Skeleton rows={isEmpty ? 5 : 1} />}
          {list.status === 'failed' && <FailedState problem={list.problem} onRetry={list.retry} />}
          {list.status === 'ready' && isEmpty && !list.hasMore && <EmptyState {...empty} />}
          {canLoadMore && (
            <Button variant="text" label={t('common.showMore')} onPress={list.loadMore} />
          )}
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  spaced: { gap: spacing.sm, paddingBottom: spacing.sm },
});
