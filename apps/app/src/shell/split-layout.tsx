import { Suspense, type ReactNode } from 'react';
import { Column, ListPane, Row, useWidth } from '@/ui';
import { ScreenStack } from './screen-stack';

/**
 * The `_layout` of a folder whose index is a list and whose other routes are its items. When wide, the list's screen
 * stays beside them and keeps its place. The index route draws a `SplitIndex` of the same list. The router loads every
 * layout at the start, so the list should be `lazy`.
 */
export function SplitLayout({ list }: { list: ReactNode }) {
  const isWide = useWidth() === 'wide';
  return (
    <Row grow align="stretch">
      {isWide && list ? (
        <ListPane>
          <Suspense>{list}</Suspense>
        </ListPane>
      ) : null}
      <Column grow>
        <ScreenStack />
      </Column>
    </Row>
  );
}
