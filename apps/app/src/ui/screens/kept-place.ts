import { createContext, use, useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A phone closes a tab that is left. The shell lends it this, so that it opens again where it was. */
export const TabMemory = createContext<Map<string, unknown> | undefined>(undefined);

/** State that outlives a phone's tab. */
export function useKeptState<Value>(name: string) {
  const memory = use(TabMemory);
  const [value, setValue] = useState(memory?.get(name) as Value | undefined);
  useEffect(() => void memory?.set(name, value), [memory, name, value]);
  return [value, setValue] as const;
}

/** Props for a `ScrollView`. */
export function useKeptOffset(): ScrollViewProps | undefined {
  const memory = use(TabMemory);
  const [contentOffset] = useState(memory?.get('offset') as ScrollViewProps['contentOffset']);
  return (
    memory && {
      contentOffset,
      onScroll: ({ nativeEvent }) =>
        memory.set('offset', { x: 0, y: Math.max(0, nativeEvent.contentOffset.y) }),
    }
  );
}

/** Props for a `FlashList`. It keeps a row and not an offset, since the rows above have not been measured again. */
export function useKeptRow(rows: { id: string }[] = []) {
  const memory = use(TabMemory);
  const [index] = useState(() => rows.findIndex(({ id }) => id === memory?.get('row')));
  return (
    memory && {
      initialScrollIndex: index > 0 ? index : undefined,
      onViewableItemsChanged: ({ viewableItems: [first] }: { viewableItems: { key: string }[] }) =>
        memory.set('row', first?.key),
    }
  );
}
