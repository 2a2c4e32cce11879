import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export interface LongListHandle {
  scrollToOffset(to: { offset: number; animated: boolean }): void;
}

export interface LongListProps<Item> {
  ref: (handle: LongListHandle | null) => void;
  data: Item[] | undefined;
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item }) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  contentContainerStyle: { paddingHorizontal?: number };
  refreshing: boolean;
  onRefresh: () => void;
  onEndReached: () => void;
  onEndReachedThreshold: number;
  /** About how many fill a screen. The web draws that many at first; a phone measures for itself. */
  rowsInView?: number;
}

export function LongList<Item>({ rowsInView, ...props }: LongListProps<Item>) {
  return (
    <FlashList
      {...props}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
