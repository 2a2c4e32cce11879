import type { Operation } from '@rollbook/contract/operation';

/** What has waited longer than this may no longer be what its writer wants to say. */
const ASK_AFTER_MS = 24 * 60 * 60 * 1000;
const REFUSALS = ['invalid', 'forbidden', 'not_found', 'conflict', 'too_large', 'unsupported_type'];

/** Enough of an operation to call it, in a form that can be stored. */
export type Address = Omit<Operation, 'input' | 'output'>;

export interface Attachment {
  /** Where the device keeps its bytes. */
  key: string;
  name: string;
  upload: Address;
  /** The list among the arguments that `{ id, ...details }` joins once it is uploaded. */
  field: string;
  details: object;
  uploadedId?: string | undefined;
}

export interface Letter<Note = unknown> {
  /** Also its idempotency key. */
  id: string;
  userId: string;
  slug: string;
  /** Letters in one lane go in the order in which they were written. */
  lane: string;
  operation: Address;
  args: object;
  attachments: Attachment[];
  /** What its screen needs to show it and to edit it. */
  note: Note;
}

export interface OutboxItem<Note = unknown> extends Letter<Note> {
  order: number;
  waitingSince: number;
  state: 'pending' | 'overdue' | 'refused';
  problem?: string | undefined;
}

interface Surroundings {
  store: {
    all(): Promise<OutboxItem[]>;
    put(item: OutboxItem): Promise<void>;
    remove(item: OutboxItem): Promise<void>;
  };
  /** These two reject with an error that has the API's `code`, and send nothing unless the item's writer is signed in. */
  upload(item: OutboxItem, attachment: Attachment): Promise<{ id: string }>;
  send(item: OutboxItem, args: object): Promise<unknown>;
  now(): number;
  onChange(items: OutboxItem[]): void;
}

/**
 * Holds what was written until the server has it. The store is the only state, so the app may die at any point; the
 * server knows a repeat by the item's id, so an item may be sent any number of times.
 */
export class Outbox {
  private sending: Promise<unknown> = Promise.resolve();
  private changing: Promise<unknown> = Promise.resolve();

  constructor(private readonly world: Surroundings) {}

  /** Resolves once the letter is stored. One with the id of an earlier one replaces it, at the end of its lane. */
  add(letter: Letter) {
    return this.change((items) => {
      const order = Math.max(0, ...items.map((item) => item.order)) + 1;
      return this.world.store.put(this.fresh({ ...letter, order }));
    });
  }

  /** Sends a refused or overdue item after all. */
  resume(item: OutboxItem) {
    return this.change(() => this.world.store.put(this.fresh(item)));
  }

  discard(isUnwanted: (item: OutboxItem) => boolean) {
    return this.change((items) =>
      Promise.all(items.filter(isUnwanted).map((item) => this.world.store.remove(item))),
    );
  }

  /** Tries each of this user's items once. Says whether any is still worth another try. */
  flush(userId: string): Promise<boolean> {
    const round = this.sending.then(() => this.sendAll(userId));
    this.sending = round.catch(() => undefined);
    return round;
  }

  private async sendAll(userId: string) {
    const heldLanes = new Set<string>();
    let isUnfinished = false;
    for (const item of await this.change(() => Promise.resolve())) {
      const lane = `${item.slug}/${item.lane}`;
      if (item.userId !== userId || item.state === 'refused' || heldLanes.has(lane)) continue;
      const outcome = item.state === 'overdue' ? item.state : await this.attempt(item);
      if (outcome === 'pending' || outcome === 'overdue') heldLanes.add(lane);
      isUnfinished ||= outcome === 'pending';
    }
    return isUnfinished;
  }

  private async attempt(item: OutboxItem): Promise<OutboxItem['state'] | 'sent'> {
    if (this.world.now() - item.waitingSince > ASK_AFTER_MS) return this.mark(item, 'overdue');
    try {
      await this.world.send(item, { ...item.args, ...(await this.uploadAll(item)) });
    } catch (error) {
      const { code = '', message } = error as Error & { code?: string };
      if (REFUSALS.includes(code)) return this.mark(item, 'refused', message);
      // The key was spent on an earlier form of this item, so that one arrived.
      if (code !== 'key_reused') return 'pending';
    }
    await this.discard(({ id }) => id === item.id);
    return 'sent';
  }

  private async uploadAll(item: OutboxItem) {
    const lists: Record<string, object[]> = {};
    for (const attachment of item.attachments) {
      if (!attachment.uploadedId) {
        attachment.uploadedId = (await this.world.upload(item, attachment)).id;
        await this.mark(item, 'pending');
      }
      (lists[attachment.field] ??= []).push({ ...attachment.details, id: attachment.uploadedId });
    }
    return lists;
  }

  /** An item that was discarded while it was being tried stays discarded. */
  private async mark(item: OutboxItem, state: OutboxItem['state'], problem?: string) {
    await this.change(async (items) => {
      if (items.some(({ id }) => id === item.id)) await this.world.store.put({ ...item, state, problem });
    });
    return state;
  }

  /** The server keeps an upload for only so long, so a new start uploads again. */
  private fresh(letter: Letter & { order: number }): OutboxItem {
    const attachments = letter.attachments.map((attachment) => ({ ...attachment, uploadedId: undefined }));
    return { ...letter, attachments, state: 'pending', problem: undefined, waitingSince: this.world.now() };
  }

  /** Changes happen one at a time. Gives the items as they then are, in order. */
  private change(work: (items: OutboxItem[]) => Promise<unknown>): Promise<OutboxItem[]> {
    const changed = this.changing.then(async () => {
      await work(await this.world.store.all());
      const items = (await this.world.store.all()).sort((a, b) => a.order - b.order);
      this.world.onChange(items);
      return items;
    });
    this.changing = changed.catch(() => undefined);
    return changed;
  }
}
