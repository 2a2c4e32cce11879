import { NO_ACCESS } from '@rollbook/contract/errors';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../basics/button';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

export interface Loaded<Data> {
  /** Fresh or saved. Never there once the server has refused it. */
  data: Data | undefined;
  /** Why there is no data, if not because it is still loading. */
  problem: { kind: 'offline' | 'no access' | 'failed'; message: string } | undefined;
  refetch: () => Promise<unknown>;
}

export interface LoadedList<Item> extends Loaded<Item[]> {
  hasMore: boolean;
  /** Asked and not given, so that only a list which shows it is drawn again when it changes. */
  isLoadingMore: () => boolean;
  loadMore: () => void;
}

interface QueryViewProps<Data> {
  query: Loaded<Data>;
  skeleton?: ReactNode;
  /** Shown for a list, or a page of one, with nothing in it. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

function isEmptyList(data: unknown): boolean {
  if (Array.isArray(data)) return data.length === 0;
  return typeof data === 'object' && data !== null && 'items' in data && isEmptyList(data.items);
}

/** Draws every state of a query, so that no screen has to. */
export function QueryView<Data>({
  query: { data, problem, refetch },
  skeleton = <Skeleton />,
  empty,
  children,
}: QueryViewProps<Data>) {
  if (data !== undefined) return empty && isEmptyList(data) ? empty : children(data);
  switch (problem?.kind) {
    case undefined:
      return skeleton;
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title="Not saved on this device"
          text="This will load by itself once you are back online."
        />
      );
    case 'no access':
      return <NoAccess text={problem.message === NO_ACCESS ? undefined : problem.message} />;
    case 'failed':
      return (
        <EmptyState icon={TriangleAlert} title="This did not load" text={problem.message}>
          <Button label="Retry" onPress={() => void refetch()} />
        </EmptyState>
      );
  }
}

export function NoAccess({
  text = 'It may have been removed, or it may be for other people.',
}: {
  text?: string;
}) {
  return (
    <EmptyState icon={Lock} title={NO_ACCESS} text={text}>
      <Button label="Go to Home" href="/" />
    </EmptyState>
  );
}

/** For a list that stands among other things on a screen, and so cannot load as it scrolls. */
export function ShowMore({ list }: { list: LoadedList<unknown> }) {
  return list.hasMore ? (
    <Button kind="quiet" label="Show more" busy={list.isLoadingMore()} onPress={list.loadMore} />
  ) : null;
}
