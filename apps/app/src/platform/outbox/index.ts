import type { Operation } from '@rollbook/contract/operation';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useRef } from 'react';
import { call } from '../api/call';
import { ApiError } from '../api/http';
import type { LiveList } from '../api/use-read';
import { useViewpoint } from '../api/viewpoint';
import { useIsOnline } from '../connection';
import { forgetAllFiles, keptFile } from '../device/kept-files';
import { randomId } from '../random-id';
import { currentUserId, useSession, useUserId } from '../session/session';
import { Outbox, type Address, type Letter, type OutboxItem } from './outbox';
import { store } from './store';

export type { OutboxItem } from './outbox';

const RETRY_MS = 10_000;

const itemsAtom = atom<OutboxItem[]>([]);
const arrivalListeners = new Set<(item: OutboxItem) => unknown>();
/** The id that the server gave each item. */
const arrivedAs = new Map<string, string>();

function callAs({ userId, slug }: OutboxItem, operation: Address, args: object, idempotencyKey?: string) {
  if (userId !== currentUserId()) throw new ApiError('unauthenticated', 'Its writer is not signed in.');
  return call(operation, args, { slug, idempotencyKey }) as Promise<unknown> as Promise<{ id: string }>;
}

const outbox = new Outbox({
  store,
  now: () => Date.now(),
  onChange: (items) => getDefaultStore().set(itemsAtom, items),
  async upload(item, attachment) {
    const file = await keptFile(attachment);
    if (!file) throw new ApiError('invalid', `${attachment.name} is no longer on this device.`);
    return callAs(item, attachment.upload, { file });
  },
  async send(item, args) {
    const { id } = await callAs(item, item.operation, args, item.id);
    arrivedAs.set(item.id, id);
    await Promise.allSettled([...arrivalListeners].map((listener) => listener(item)));
  },
});

let retry: ReturnType<typeof setTimeout> | undefined;

function sendWaiting() {
  const userId = currentUserId();
  if (!userId) return;
  void outbox
    .flush(userId)
    .catch(() => true)
    .then((isUnfinished) => {
      clearTimeout(retry);
      if (isUnfinished) retry = setTimeout(sendWaiting, RETRY_MS);
    });
}

export async function discardAll(isUnwanted: (item: OutboxItem) => boolean) {
  const others = await outbox.discard(isUnwanted);
  // The images of drafts that were never posted belong to no item.
  if (others.length === 0) await forgetAllFiles().catch(() => undefined);
}

/** Sends at the start, on signing in, and whenever the connection returns. Only signing out on purpose empties it. */
export function useOutboxDelivery() {
  const { userId, leftOnPurpose } = useSession();
  const isOnline = useIsOnline();
  const lastUserId = useRef(userId);
  useEffect(() => {
    const leaver = leftOnPurpose && lastUserId.current;
    if (leaver) void discardAll((item) => item.userId === leaver);
    lastUserId.current = userId;
    sendWaiting();
  }, [userId, leftOnPurpose, isOnline]);
}

export const addressOf = ({ input: _input, output: _output, ...address }: Operation): Address => address;

/** All that the user has not sent, in any community. */
export function useUnsent() {
  const userId = useUserId();
  return useAtomValue(itemsAtom).filter((item) => item.userId === userId);
}

/**
 * The user's unsent items of one operation in this community, oldest first. Given the list that they will join, each
 * gives way to the real thing in the same frame.
 */
export function useOutbox<Note>(
  operation: Operation,
  list?: Pick<LiveList<{ id: string }>, 'data' | 'catchUp'>,
) {
  const { userId, slug = '' } = useViewpoint();
  const isHere = (item: OutboxItem): item is OutboxItem<Note> =>
    item.slug === slug && item.operation.id === operation.id;
  const isListed = (item: OutboxItem) => list?.data?.some(({ id }) => id === arrivedAs.get(item.id));

  const arrived = useEffectEvent((item: OutboxItem) => isHere(item) && list?.catchUp());
  useEffect(() => {
    const listener = (item: OutboxItem) => arrived(item);
    arrivalListeners.add(listener);
    return () => void arrivalListeners.delete(listener);
  }, []);

  return {
    items: useUnsent()
      .filter(isHere)
      .filter((item) => !isListed(item)),
    add: ({
      id = randomId(),
      ...letter
    }: Pick<Letter<Note>, 'lane' | 'args' | 'attachments' | 'note'> & { id?: string }) =>
      outbox
        .add({ ...letter, id, slug, userId: userId ?? '', operation: addressOf(operation) })
        .then(sendWaiting),
  };
}

export const resume = (item: OutboxItem) => void outbox.resume(item).then(sendWaiting);
export const discard = (item: OutboxItem) => void outbox.discard(({ id }) => id === item.id);
