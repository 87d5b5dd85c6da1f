import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/useApi';
import { CONTENT_MAX_WIDTH_PX, spacing } from '../../theme/tokens';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { MoreButton } from './InlineList';
import { Column } from './Layout';
import { useRowShiftGuard } from './PressGuard';
import { QueryView } from './QueryView';
import { useRefreshControl } from './ScrollBody';

interface VirtualListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
  getKey(item: Item, index: number): string;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?(): void;
}

/** A screen-filling list that renders only its visible rows. `header` scrolls with them. */
export function VirtualList<Item>({
  items,
  renderItem,
  getKey,
  header,
  footer,
  onEndReached,
}: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      // A recycled cell would keep another item's state and its position in the focus order.
      maxItemsInRecyclePool={0}
      renderItem={({ item, index }) => (
        <View key={getKey(item, index)} style={styles.cell}>
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <Column gap="sm" style={[styles.cell, styles.header]}>
          {header}
        </Column>
      }
      ListFooterComponent={<View style={styles.cell}>{footer}</View>}
      onEndReached={onEndReached}
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
    />
  );
}

interface PagedListProps<Item> extends Pick<VirtualListProps<Item>, 'renderItem' | 'header'> {
  query: PagedQuery<Item, unknown>;
  emptyState: EmptyStateProps | null;
}

export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  header,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const shiftGuard = useRowShiftGuard(query.data);
  return (
    <VirtualList
      header={header}
      renderItem={(item) => (
        <>
          {renderItem(item)}
          {shiftGuard}
        </>
      )}
      items={query.data ?? []}
      getKey={(item) => item.id}
      onEndReached={() => void (query.hasNextPage && query.fetchNextPage())}
      footer={
        <QueryView query={query}>
          {(items) =>
            items.length === 0 && emptyState ? (
              <EmptyState {...emptyState} />
            ) : (
              <MoreButton query={query} />
            )
          }
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_PX,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  header: { paddingTop: spacing.md },
});
