import { use, useMemo, type ReactNode } from 'react';
import { Column } from '../basics/layout';
import { useColors, useWidth } from '../theme/theme';
import { MAX_WIDTH } from '../theme/tokens';
import { usePageTitle } from './page-title';
import { ScreenSurroundings } from './screen';

/** Holds a list's `Screen` beside the screen of one of its items. */
export function ListPane({ children }: { children: ReactNode }) {
  const outer = use(ScreenSurroundings);
  const surroundings = useMemo(() => ({ ...outer, banners: null, isPane: true }), [outer]);
  return (
    <Column style={{ width: MAX_WIDTH.form, borderRightWidth: 1, borderColor: useColors().border }}>
      <ScreenSurroundings value={surroundings}>{children}</ScreenSurroundings>
    </Column>
  );
}

interface SplitIndexProps {
  title: string;
  list: ReactNode;
  /** What stands beside the list until an item is chosen. */
  children: ReactNode;
}

/** The index route of a `SplitLayout`: the list itself, unless the layout already shows it. */
export function SplitIndex({ title, list, children }: SplitIndexProps) {
  const { siteName, banners } = use(ScreenSurroundings);
  usePageTitle(`${title} · ${siteName}`);
  if (useWidth() !== 'wide') return list;
  return (
    <Column role="main" grow background="surface">
      {banners}
      <Column grow justify="center">
        {children}
      </Column>
    </Column>
  );
}
