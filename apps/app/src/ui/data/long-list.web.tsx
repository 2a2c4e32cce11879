import { memo, startTransition, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './long-list';

const AT_REST_AFTER_MS = 200;
const BATCHES_A_SCREEN = 7;

/** Recycled rows would stand out of order in the page, and a keyboard or a screen reader follows that order. */
export function LongList<Item>({ renderItem, rowsInView = 14, ...props }: LongListProps<Item>) {
  const [isMoving, setMoving] = useState(false);
  const comingToRest = useRef<ReturnType<typeof setTimeout>>(undefined);

  function onScroll() {
    setMoving(true);
    clearTimeout(comingToRest.current);
    comingToRest.current = setTimeout(() => startTransition(() => setMoving(false)), AT_REST_AFTER_MS);
  }

  return (
    <FlatList
      {...props}
      renderItem={({ item }) => (
        <ListItem item={item} draw={() => renderItem({ item })} isMoving={isMoving} />
      )}
      onScroll={onScroll}
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={Math.ceil(rowsInView / BATCHES_A_SCREEN)}
      updateCellsBatchingPeriod={0}
      windowSize={5}
    />
  );
}

/** Each page that arrives would draw every row again. While the list moves, a row whose item is the same waits. */
const ListItem = memo(
  (props: { item: unknown; draw: () => ReactElement; isMoving: boolean }) => props.draw(),
  (before, now) => now.isMoving && before.item === now.item,
);
