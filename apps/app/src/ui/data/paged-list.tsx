import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../display/card';
import { ARROW_KEYS } from '../keyboard/arrow-keys';
import { WithWayOut } from '../keyboard/skip-links';
import { useWidth } from '../theme/theme';
import { QueryView, type LoadedList } from './query-view';
import { VirtualRows } from './virtual-rows';

export interface PagedListProps<Item> {
  list: LoadedList<Item>;
  /** Rows are recycled, so one that keeps state needs a `key`. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
}

/** Rows that load as they are scrolled to. It fills a `Screen` that has `fill`. */
export function PagedList<Item extends { id: string }>({ list, renderItem, empty }: PagedListProps<Item>) {
  return (
    <ListFrame list={list} empty={empty}>
      <VirtualRows list={list} renderItem={renderItem} />
    </ListFrame>
  );
}

const EDGE_TO_EDGE = {
  marginHorizontal: -16,
  marginBottom: -16,
  borderRadius: 0,
  borderWidth: 0,
  borderTopWidth: 1,
};

export function ListFrame({
  list,
  empty,
  children,
}: {
  list: LoadedList<unknown>;
  empty: ReactNode;
  children: ReactNode;
}) {
  return (
    <Card grow padding={0} gap={0} style={useWidth() === 'narrow' && EDGE_TO_EDGE} {...ARROW_KEYS.down}>
      {list.data?.length ? (
        <WithWayOut>{children}</WithWayOut>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <QueryView query={list}>{() => empty}</QueryView>
        </ScrollView>
      )}
    </Card>
  );
}
