import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

interface HistoryProps<Item> {
  /** Newest first. */
  items: Item[];
  renderItem: (item: Item, earlier: Item | undefined) => ReactElement;
  onReachOldest: () => void;
}

/** A list that starts at the bottom and loads upward. */
export function History<Item extends { id: string }>({
  items,
  renderItem,
  onReachOldest,
}: HistoryProps<Item>) {
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, items[index + 1])}
      initialNumToRender={20}
      onEndReached={onReachOldest}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
    />
  );
}
