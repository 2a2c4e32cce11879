import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../basics/layout';
import { useKeptRow } from '../screens/kept-place';
import { LongList, type LongListHandle } from './long-list';
import type { PagedListProps } from './paged-list';
import { usePullToRefresh } from './use-pull-to-refresh';

interface VirtualRowsProps<Item> extends Omit<PagedListProps<Item>, 'empty'> {
  header?: ReactElement;
  footer?: ReactElement;
  inset?: number;
  rowsInView?: number;
  /** What follows each row. */
  after?: ReactElement;
  /** When this changes, the list returns to its top. */
  topKey?: string;
}

export function VirtualRows<Item extends { id: string }>({
  list,
  renderItem,
  header,
  footer,
  after = <Divider />,
  topKey,
  inset,
  rowsInView,
}: VirtualRowsProps<Item>) {
  const rows = useRef<LongListHandle>(null);
  useEffect(() => () => rows.current?.scrollToOffset({ offset: 0, animated: false }), [topKey]);
  return (
    <LongList
      {...usePullToRefresh(list.refetch)}
      {...useKeptRow(list.data)}
      ref={(handle) => void (rows.current = handle)}
      data={list.data}
      rowsInView={rowsInView}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View>
          {renderItem(item)}
          {after}
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: inset }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
    />
  );
}
