import type { Operation } from '@rollbook/contract/operation';
import { toast } from '@/ui';
import { useIsOnline } from '../connection';
import { randomId } from '../random-id';
import { call, type CallArgs } from './call';
import { NEEDS_CONNECTION } from './use-write';
import { useViewpoint } from './viewpoint';

/** Quick changes of mind must reach the server in the order in which they were made. */
let inOrder: Promise<unknown> = Promise.resolve();

interface Showing {
  show: () => void;
  takeBack: () => void;
  onDone?: () => unknown;
}

/** For a small write that is shown before the server answers, and taken back with a word if it is refused. */
export function useInstantWrite<Op extends Operation>(operation: Op) {
  const { slug } = useViewpoint();
  const isOnline = useIsOnline();
  return (args: CallArgs<Op>, { show, takeBack, onDone }: Showing) => {
    if (!isOnline) return toast(NEEDS_CONNECTION, 'bad');
    show();
    inOrder = inOrder
      .then(() => call(operation, args, { slug, idempotencyKey: randomId() }))
      .then(
        () => void onDone?.(),
        (error: unknown) => {
          takeBack();
          toast((error as Error).message, 'bad');
        },
      );
  };
}
