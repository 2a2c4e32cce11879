import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Divider } from '../basics/layout';
import type { PagedListProps } from './paged-list';
import { usePullToRefresh } from './use-pull-to-refresh';

export default function VirtualRows<Item extends { id: string }>({
  list,
  renderItem,
}: Omit<PagedListProps<Item>, 'empty'>) {
  return (
    <FlashList
      {...usePullToRefresh(list.refetch)}
      data={list.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View>
          {renderItem(item)}
          <Divider />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}
