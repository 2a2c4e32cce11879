import { FlatList } from 'react-native';
import type { LongListProps } from './long-list';

/** Recycled rows would stand out of order in the page, and a keyboard or a screen reader follows that order. */
export function LongList<Item>(props: LongListProps<Item>) {
  return (
    <FlatList
      {...props}
      initialNumToRender={14}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={0}
      windowSize={5}
    />
  );
}
