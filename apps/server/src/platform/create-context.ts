import type { Actor, Community } from './actor';
import { instantAt, todayIn } from './clock';
import type { Context, Reader, Tx } from './context';
import type { Db } from './database/database';
import type { Run } from './database/engine';
import type { Scope } from './database/scope';
import { admits, belongsToCommunity } from './http/route';
import type { Lane } from './jobs/job';
import type { Runtime } from './runtime';
import type { Slot } from './slots';

interface Moment {
  runtime: Runtime;
  actor: Actor;
  community: Community | null;
  now: string;
  readsAside?: true;
}

export const createContext = (runtime: Runtime, actor: Actor, community: Community | null): Context =>
  new OpenContext({ runtime, actor, community, now: instantAt(runtime.clock()) });

abstract class BaseContext implements Reader {
  #db: Db | undefined;
  #today: string | undefined;

  constructor(protected readonly moment: Moment) {}

  protected abstract handle(scope: Scope): Db;

  get db() {
    const { community } = this.moment;
    return (this.#db ??= this.handle(community ? { communityId: community.id } : 'no community'));
  }
  get dbAcrossCommunities() {
    return this.handle('all communities');
  }
  get community() {
    if (!this.moment.community) throw new Error('This code runs outside any community');
    return this.moment.community;
  }
  get actor() {
    return this.moment.actor;
  }
  get now() {
    return this.moment.now;
  }
  get today() {
    return (this.#today ??= todayIn(this.community.timeZone, this.now));
  }
  get settings() {
    return this.moment.runtime.settings;
  }
  get keys() {
    return this.moment.runtime.keys;
  }
  get mail() {
    return this.moment.runtime.mail;
  }
  get log() {
    return this.moment.runtime.log;
  }

  provided<Value>({ name }: Slot<Value>) {
    return this.moment.runtime.provisions
      .filter(({ slot }) => slot === name)
      .map(({ value }) => value as Value);
  }

  permittedOperations() {
    return this.moment.runtime.routes
      .filter((route) => belongsToCommunity(route) && admits(route, this.actor, this.community))
      .map(({ operation }) => operation.id);
  }

  /** A membership means nothing in another community, so it is left behind. */
  protected momentIn(community: Community): Moment {
    const actor =
      community.id === this.moment.community?.id ? this.actor : { ...this.actor, membership: null };
    return { ...this.moment, actor, community };
  }
}

class OpenContext extends BaseContext implements Context {
  get adapters() {
    return this.moment.runtime.adapters;
  }
  get stopping() {
    return this.moment.runtime.stopping.signal;
  }
  get isServing() {
    return this.moment.runtime.isServing;
  }

  protected handle(scope: Scope) {
    const { database } = this.moment.runtime;
    return database.handle(database.engine[this.moment.readsAside ? 'readAside' : 'read'], scope);
  }

  async transaction<T>(work: (tx: Tx) => Promise<T>) {
    const { result, afterCommit } = await this.moment.runtime.database.engine.transaction(async (run) => {
      const afterCommit: (() => void)[] = [];
      return { result: await work(new Transaction(this.moment, run, afterCommit)), afterCommit };
    });
    for (const effect of afterCommit) effect();
    return result;
  }

  within(community: Community) {
    return new OpenContext(this.momentIn(community));
  }

  aside() {
    return new OpenContext({ ...this.moment, readsAside: true });
  }

  as<Other extends Actor>(actor: Other) {
    return new OpenContext({ ...this.moment, actor }) as Context as Context<Other>;
  }
}

class Transaction extends BaseContext implements Tx {
  constructor(
    moment: Moment,
    private readonly run: Run,
    private readonly afterCommit: (() => void)[],
  ) {
    super(moment);
  }

  protected handle(scope: Scope) {
    return this.moment.runtime.database.handle(this.run, scope);
  }

  hint(topic: string, id?: string) {
    const communityId = this.community.id;
    this.afterCommit.push(() => this.moment.runtime.hub.hint(communityId, topic, id));
  }

  disconnect(userId: string) {
    this.afterCommit.push(() => this.moment.runtime.hub.disconnect(userId));
  }

  wakeWorker(lane?: Lane) {
    this.afterCommit.push(() => this.moment.runtime.events.emit('jobDue', lane));
  }

  within(community: Community) {
    return new Transaction(this.momentIn(community), this.run, this.afterCommit);
  }
}
