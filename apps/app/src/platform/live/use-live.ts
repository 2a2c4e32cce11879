import type { Operation } from '@rollbook/contract/operation';
import { useEffect, useEffectEvent } from 'react';
import { refresh } from '../api/cache';
import { useViewpoint } from '../api/viewpoint';
import { useIsShown } from '../shown';
import { LiveSocket } from './live-socket';

/** Hints wait up to this long, so that a burst is one fetch and a thousand readers do not all fetch at once. */
const SPREAD_MS = 400;

const sockets = new Map<string, LiveSocket>();

/**
 * Keeps a screen up to date while it is shown. Give the operations to fetch again, or a function that is told which ids
 * changed (none: anything may have).
 */
export function useLive(
  topics: string | string[] | null | undefined,
  onChange: readonly Operation[] | ((ids: string[]) => void),
) {
  const { userId, slug } = useViewpoint();
  const spelled = [topics ?? []].flat().join(' ');
  const isShown = useIsShown();
  const changed = useEffectEvent((ids: string[]) =>
    typeof onChange === 'function' ? onChange(ids) : void refresh(onChange, { unasked: true }),
  );

  useEffect(() => {
    if (!spelled || !slug || !userId || !isShown) return;
    const socket = sockets.get(slug) ?? new LiveSocket(slug);
    sockets.set(slug, socket);

    const waiting: string[][] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    function deliver() {
      const hints = waiting.splice(0);
      changed(hints.some((ids) => ids.length === 0) ? [] : [...new Set(hints.flat())]);
    }
    function hear(ids: string[]) {
      if (waiting.push(ids) === 1) timer = setTimeout(deliver, Math.random() * SPREAD_MS);
    }
    const stops = spelled.split(' ').map((topic) => socket.listen(topic, hear));
    return () => {
      for (const stop of stops) stop();
      clearTimeout(timer);
    };
  }, [spelled, slug, userId, isShown]);
}
