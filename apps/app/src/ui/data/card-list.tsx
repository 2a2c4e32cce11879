import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../basics/layout';
import { Margins } from '../screens/margins';
import { FLOATING_SHADOW, RADIUS } from '../theme/tokens';
import type { PagedListProps } from './paged-list';
import { QueryView } from './query-view';
import { Skeleton } from './skeleton';
import { VirtualRows } from './virtual-rows';

const GAP = 12;
const SKELETON = <Skeleton blocks={[160, 160]} />;

interface CardListProps<Item> extends PagedListProps<Item> {
  /** Scrolls with the cards, and stays while they load or there are none. */
  header?: ReactNode;
  /** A button that floats over the top of the list. */
  floating?: ReactNode;
  /** When this changes, the list returns to its top. */
  topKey?: string;
}

/** A `PagedList` of cards. */
export function CardList<Item extends { id: string }>({
  header,
  floating,
  empty,
  ...rows
}: CardListProps<Item>) {
  const { side, bottom } = use(Margins);
  const state = (
    <QueryView query={rows.list} skeleton={SKELETON}>
      {({ length }) => length === 0 && empty}
    </QueryView>
  );
  return (
    <Column grow style={{ marginHorizontal: -side, marginBottom: -bottom }}>
      <VirtualRows
        {...rows}
        header={
          <Column gap={GAP}>
            {header}
            <View />
          </Column>
        }
        footer={state}
        inset={side}
        rowsInView={3}
        after={<View style={{ height: GAP }} />}
      />

      {floating ? <View style={styles.floating}>{floating}</View> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    borderRadius: RADIUS.small,
    boxShadow: FLOATING_SHADOW,
  },
});
