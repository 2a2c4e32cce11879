import { z } from 'zod';
import { API_PREFIX } from './operation';

export const LIVE_PATH = `${API_PREFIX}/live`;

/** `name`, or `name:key` for a topic about one thing. */
const Topic = z.string().max(120);

export const ClientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: z.string(), slug: z.string() }),
  z.object({ type: z.literal('subscribe'), topic: Topic }),
  z.object({ type: z.literal('unsubscribe'), topic: Topic }),
]);
export type ClientFrame = z.infer<typeof ClientFrame>;

export type ServerFrame =
  | { type: 'subscribed' | 'refused'; topic: string; reason?: string }
  /** Says what to fetch again, never what it holds. With no ids, anything under the topic may have changed. */
  | { type: 'hint'; topic: string; ids: string[] };
