import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../basics/icon';
import { Divider, Row } from '../basics/layout';
import { styleFrom } from '../basics/style-from';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { TickBox, type TickBoxProps } from '../forms/tick-box';
import { useColors, useWidth } from '../theme/theme';
import { TAP_TARGET } from '../theme/tokens';
import { fitColumns, widthOf, type Sized } from './fit-columns';
import { ListFrame, PagedList, type PagedListProps } from './paged-list';
import { VirtualRows } from './virtual-rows';

export interface TableColumn<Item, Sort extends string = never> extends Sized {
  title: string;
  sort?: Sort;
  /** Figures line up on the right. */
  isFigure?: boolean;
  /** A membership number or a code. */
  isCode?: boolean;
  cell: (item: Item) => ReactNode;
}

interface Sorting<Sort> {
  by: Sort | undefined;
  descending: boolean;
  onChange: (by: Sort, descending: boolean) => void;
}

interface DataTableProps<Item, Sort extends string> extends PagedListProps<Item> {
  label: string;
  columns: TableColumn<Item, Sort>[];
  /** Where a row leads. Its first cell is the link. */
  hrefOf: (item: Item) => string;
  sorting?: Sorting<Sort>;
  /** The box that leads each row, and the one in the header. A phone has no header, so its screen shows `all`. */
  selecting?: { one: (item: Item) => TickBoxProps; all: TickBoxProps };
}

/** A table under a header that stays in view. On a phone it is the rows that `renderItem` draws. */
export function DataTable<Item extends { id: string }, Sort extends string = never>({
  label,
  columns: wanted,
  hrefOf,
  sorting,
  selecting,
  ...rows
}: DataTableProps<Item, Sort>) {
  const [room, setRoom] = useState(Infinity);
  if (useWidth() === 'narrow') {
    const renderItem = (item: Item) => (
      <Row>
        {selecting && <TickBox {...selecting.one(item)} />}
        <View style={styles.fill}>{rows.renderItem(item)}</View>
      </Row>
    );
    return <PagedList {...rows} renderItem={renderItem} />;
  }
  const boxWidth = selecting ? TAP_TARGET : 0;
  const columns = fitColumns(wanted, room - boxWidth);
  return (
    <ListFrame {...rows}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, width: boxWidth + widthOf(columns) }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        <View role="table" aria-label={label} style={styles.fill}>
          <Row role="row" background="surface">
            {selecting && (
              <View role="columnheader">
                <TickBox {...selecting.all} />
              </View>
            )}
            {columns.map((column, index) => (
              <Header key={index} column={column} sorting={sorting} />
            ))}
          </Row>
          <Divider />
          <VirtualRows
            // Rows are redrawn a moment after the header, and would stand under the wrong titles until then.
            key={columns.length}
            list={rows.list}
            renderItem={(item) => (
              <TableRow item={item} columns={columns} href={hrefOf(item)} box={selecting?.one(item)} />
            )}
          />
        </View>
      </ScrollView>
    </ListFrame>
  );
}

const sized = styleFrom((width: number) => ({ width, flexGrow: width }));

function Header<Item, Sort extends string>({
  column,
  sorting,
}: {
  column: TableColumn<Item, Sort>;
  sorting?: Sorting<Sort>;
}) {
  const { title, sort } = column;
  const direction =
    sort && sorting?.by === sort ? (sorting.descending ? 'descending' : 'ascending') : undefined;
  const name = (
    <Row gap={4} style={[styles.cell, column.isFigure && styles.figure]}>
      <Text variant="caption" color={direction ? 'text' : 'muted'} numberOfLines={1}>
        {title}
      </Text>
      {direction && <Icon icon={direction === 'ascending' ? ArrowUp : ArrowDown} size={16} color="text" />}
    </Row>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={sized(column.width)}>
      {sort && sorting ? (
        <Touchable onPress={() => sorting.onChange(sort, direction === 'ascending')}>{name}</Touchable>
      ) : (
        name
      )}
    </View>
  );
}

function TableRow<Item>({
  item,
  columns,
  href,
  box,
}: {
  item: Item;
  columns: TableColumn<Item, string>[];
  href: string;
  box?: TickBoxProps;
}) {
  const ticked = { backgroundColor: useColors().tones.accent.soft };
  return (
    <Touchable
      role="row"
      tabIndex={-1}
      onPress={() => router.push(href)}
      style={[styles.row, box?.checked && ticked]}
    >
      {box && (
        <View role="cell">
          <TickBox {...box} />
        </View>
      )}
      {columns.map((column, index) => {
        const value = column.cell(item);
        const content =
          typeof value === 'string' ? (
            <Text
              variant="small"
              weight={column.isCode ? 'mono' : index === 0 ? 'medium' : undefined}
              numberOfLines={1}
            >
              {value}
            </Text>
          ) : (
            value
          );
        return (
          <View
            key={index}
            role="cell"
            style={[sized(column.width), index > 0 && styles.contents, column.isFigure && styles.figure]}
          >
            {index === 0 ? (
              <Touchable href={href} style={styles.contents}>
                {content}
              </Touchable>
            ) : (
              content
            )}
          </View>
        );
      })}
    </Touchable>
  );
}

const CELL = { minHeight: TAP_TARGET, paddingHorizontal: 12, paddingVertical: 6 };
const styles = StyleSheet.create({
  fill: { flex: 1 },
  figure: { justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: CELL,
  contents: { ...CELL, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
