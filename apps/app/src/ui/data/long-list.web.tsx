import {
  memo,
  startTransition,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ScrollView } from 'react-native';
import type { LongListProps } from './long-list';
import { Ruler, stepTowards } from './stretch';

const AT_REST_AFTER_MS = 200;
const SCREENS_AROUND = 1;

/** The font comes in a file for each alphabet. One that arrived during a scroll would lay the whole page out again. */
function loadEveryAlphabet() {
  for (const face of document.fonts)
    if (face.family.includes('Sans') && face.status === 'unloaded') face.load().catch(() => undefined);
}

/**
 * Draws the rows near the view, in transitions, which React breaks off every few milliseconds to let the page scroll.
 * They are not recycled, since they would then stand out of order, and a keyboard or a screen reader follows that order.
 */
export function LongList<Item>({
  ref,
  data = [],
  keyExtractor,
  rowsInView = 14,
  ...props
}: LongListProps<Item>) {
  // It is new each time that the screen is drawn, and would otherwise draw every row again in that same task.
  const renderItem = useDeferredValue(props.renderItem);
  const scroller = useRef<ScrollView>(null);
  const rows = useRef<HTMLDivElement>(null);
  const comingToRest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const followingSoon = useRef<ReturnType<typeof setTimeout>>(undefined);
  const asked = useRef('');
  const [ruler] = useState(() => new Ruler());
  const [drawn, setDrawn] = useState({ first: 0, end: rowsInView, above: 0, below: 0 });
  const [isMoving, setMoving] = useState(false);
  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) => scroller.current?.scrollTo({ y: offset, animated }),
  }));

  /** It runs in a task of its own, so as not to lengthen a commit or a frame. */
  function follow() {
    clearTimeout(followingSoon.current);
    followingSoon.current = undefined;
    const view = scroller.current?.getScrollableNode() as HTMLElement | undefined;
    if (!view?.clientHeight || !rows.current || data.length === 0) return;
    for (const row of rows.current.children as HTMLCollectionOf<HTMLElement>)
      if (row.dataset.row) ruler.measure(Number(row.dataset.row), row.offsetHeight);
    ruler.layOut(data.length, Math.ceil(view.clientHeight / rowsInView));
    const top = view.scrollTop - rows.current.offsetTop;
    const screensDown = (screens: number) => top + screens * view.clientHeight;
    const { first, end } = stepTowards(
      drawn,
      ruler.between(screensDown(-SCREENS_AROUND), screensDown(1 + SCREENS_AROUND)),
      ruler.between(top, screensDown(1)),
    );
    const whole = ruler.topOf(data.length);
    const next = { first, end, above: ruler.topOf(first), below: whole - ruler.topOf(end) };
    if (asked.current !== JSON.stringify(next)) startTransition(() => setDrawn(next));
    asked.current = JSON.stringify(next);
    if (whole < screensDown(1 + props.onEndReachedThreshold)) props.onEndReached();
  }
  // Left to the next frame, new rows would be laid out and painted in one long task.
  useLayoutEffect(() => void rows.current?.getBoundingClientRect(), [drawn]);
  useEffect(() => {
    clearTimeout(followingSoon.current);
    followingSoon.current = setTimeout(follow);
  });
  useEffect(loadEveryAlphabet, []);

  function onScroll() {
    if (!isMoving) startTransition(() => setMoving(true));
    clearTimeout(comingToRest.current);
    comingToRest.current = setTimeout(() => startTransition(() => setMoving(false)), AT_REST_AFTER_MS);
    followingSoon.current ??= setTimeout(follow);
  }

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={props.contentContainerStyle}
      onLayout={follow}
      onScroll={onScroll}
      scrollEventThrottle={16}
    >
      {props.ListHeaderComponent}
      <div ref={rows}>
        <div style={{ height: drawn.above, overflowAnchor: 'none' }} />
        {data.slice(drawn.first, drawn.end).map((item, at) => (
          <ListItem
            key={keyExtractor(item)}
            row={drawn.first + at}
            item={item}
            renderItem={renderItem}
            isMoving={isMoving}
          />
        ))}
        <div style={{ height: drawn.below, overflowAnchor: 'none' }} />
      </div>
      {props.ListFooterComponent}
    </ScrollView>
  );
}

interface ListItemProps<Item> extends Pick<LongListProps<Item>, 'renderItem'> {
  row: number;
  item: Item;
  isMoving: boolean;
}

/** Each page that arrives would draw every row again. While the list moves, a row whose item is the same waits. */
const ListItem = memo(
  ({ row, item, renderItem }: ListItemProps<unknown>) => (
    <div data-row={row} style={{ contain: 'content' }}>
      {renderItem({ item })}
    </div>
  ),
  (before, now) =>
    before.item === now.item &&
    before.row === now.row &&
    (now.isMoving || (!before.isMoving && before.renderItem === now.renderItem)),
) as <Item>(props: ListItemProps<Item>) => ReactElement;
