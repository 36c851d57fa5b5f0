import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaginationState } from '../lib/queries/queryState';
import { spacing } from '../theme';
import { loadNextPage, PageLoader } from './PageLoader';
import { useContentInsets } from './useContentInsets';
import { useRefreshControl } from './useRefreshControl';

interface Props<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  ref?: Ref<FlashListRef<Item>>;
  /** The infinite query whose next page loads at the end of the list. Omit it for a complete list. */
  pagination?: PaginationState;
  onRefresh: () => Promise<unknown>;
}

/** A list of cards with pull to refresh and pagination. */
export function PagedList<Item>({ pagination, onRefresh, ...listProps }: Props<Item>) {
  const contentInsets = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      // By default, an item that arrives at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListFooterComponent={pagination && <PageLoader pagination={pagination} />}
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      onEndReached={() => pagination && loadNextPage(pagination)}
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: spacing.md } });
