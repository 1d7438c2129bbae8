import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { GutterContext } from '@/components/ui/gutter-context';
import { StatusMessage, type StatusMessageProps } from '@/components/ui/StatusMessage';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { NO_RESPONSE_STATUS } from '@/lib/backend/request-errors';
import type { PagedQueryState } from '@/lib/store/define-paged-query';

import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  emptyState: StatusMessageProps;
  header?: ReactNode;
  /** Rows are recycled, so a row must not hold state such as an open sheet. */
  renderItem(item: Item, index: number): ReactElement;
}

/** A virtualised list with its loading, empty and error states. It loads further pages on scroll. */
export function PagedList<Item extends { id: string | number }>({
  query,
  emptyState,
  header,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const gutter = use(GutterContext);
  const refreshControl = useRefreshControl(query.refetch);
  // The offline banner already explains a request that got no response.
  const hasServerError = query.error !== undefined && query.error.status !== NO_RESPONSE_STATUS;
  const showsFallback = !query.data || query.hasNextPage || hasServerError;

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => <View className="pb-3">{renderItem(item, index)}</View>}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: 20 }}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={showsFallback ? null : <StatusMessage {...emptyState} />}
      ListFooterComponent={showsFallback ? <QueryFallback query={query} /> : null}
      // With the default, a new first row would be inserted above the viewport and go unnoticed.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
    />
  );
}
