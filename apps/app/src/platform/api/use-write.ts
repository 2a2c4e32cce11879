import type { Operation, Output } from '@rollbook/contract/operation';
import { useRef, useState } from 'react';
import { toast } from '@/ui';
import { useIsOnline } from '../connection';
import { randomId } from '../random-id';
import { refresh } from './cache';
import { call, type CallArgs } from './call';
import { failedWith } from './http';
import { useViewpoint } from './viewpoint';

/** A write is done once the screen shows it, but a slow fetch does not hold it up for longer than this. */
const REFRESH_WAIT_MS = 1500;

export const NEEDS_CONNECTION = 'This needs a connection.';

export interface WriteOptions<Op extends Operation> {
  /** What to fetch again afterwards. Left out, everything on screen. */
  refreshes?: readonly Operation[];
  /** A toast for when it worked. */
  done?: string;
  onDone?: (output: Output<Op>, args: CallArgs<Op>) => unknown;
  /** Left out, the error is shown as a toast. */
  onError?: (error: Error) => void;
}

/** One write at a time, however often `run` is called. Repeating one whose answer was lost cannot do it twice. */
export function useWrite<Op extends Operation>(
  operation: Op,
  { refreshes, done, onDone, onError }: WriteOptions<Op> = {},
) {
  const { slug } = useViewpoint();
  const [busy, setBusy] = useState(false);
  const attempt = useRef<{ args: string; key: string; running: boolean }>(undefined);

  async function perform(args: CallArgs<Op>, idempotencyKey: string) {
    try {
      const output = await call(operation, args, { slug, idempotencyKey });
      await Promise.race([
        refresh(refreshes),
        new Promise((resolve) => setTimeout(resolve, REFRESH_WAIT_MS)),
      ]);
      attempt.current = undefined;
      if (done) toast(done);
      await onDone?.(output, args);
    } catch (error) {
      if (attempt.current) attempt.current.running = false;
      if (failedWith(error, 'conflict')) void refresh(refreshes);
      if (onError) onError(error as Error);
      else toast((error as Error).message, 'bad');
    }
  }

  function run(args: CallArgs<Op>) {
    if (attempt.current?.running) return;
    const spelled = JSON.stringify(args);
    attempt.current = {
      args: spelled,
      key: attempt.current?.args === spelled ? attempt.current.key : randomId(),
      running: true,
    };
    setBusy(true);
    void perform(args, attempt.current.key).finally(() => setBusy(false));
  }

  return { run, busy, disabledBecause: useIsOnline() ? undefined : NEEDS_CONNECTION };
}
