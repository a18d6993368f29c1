import type { InfiniteData } from '@reduxjs/toolkit/query';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { flattenPages, type Page } from '@/api/pagination';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ErrorState } from './ErrorState';
import { ErrorNotice } from './Notice';
import { RowsSkeleton } from './Skeleton';

export type PagedQuery<Item> = {
  currentData?: InfiniteData<Page<Item>, unknown>;
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
};

type Props<Item> = Pick<FlashListProps<Item>, 'getItemType'> & {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  header?: ReactElement;
};

/** An endless list with pull to refresh and its loading, empty and error states. Rows are recycled: keep no state in them. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton = <RowsSkeleton />,
  header,
  getItemType,
}: Props<Item>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refreshControl = <RefreshControl {...usePullToRefresh(query.refetch)} />;
  const items = useMemo(() => flattenPages(query.currentData), [query.currentData]);
  const error = query.isFetching ? undefined : query.error;

  if (items.length === 0) {
    const unloadedState = error ? <ErrorState error={error} onRetry={query.refetch} /> : skeleton;
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.placeholder}
      >
        {query.currentData ? emptyState : unloadedState}
      </ScrollView>
    );
  }

  const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
  const errorNotice =
    error && !isOffline ? (
      <View style={styles.notice}>
        <ErrorNotice error={error} onRetry={retry} />
      </View>
    ) : null;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={getItemType}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {!query.isFetchNextPageError && errorNotice}
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchNextPageError && errorNotice}
          {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} />}
        </View>
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      onEndReachedThreshold={1.5}
      // A new first item should come into view, not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: spacing.lg },
  header: { minHeight: spacing.lg, paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  notice: { paddingVertical: spacing.sm },
});
