import { PATH_PARAMETER, type Operation } from '@rollbook/contract/operation';
import { groupBy } from '#platform';
import type { Random } from '../../dev/large/random';
import { admits } from '../../src/platform/http/route';
import { fromTests, personIn, type Case, type World } from '../../dev/test-support';
import { times } from '../trial';
import { changeArguments, schemaOf } from './change-arguments';
import { changeWire, wrongForm } from './change-wire';
import type { Judge } from './judge';
import { rowsOf, type Row, type Stage, type Values } from './stage';
import { Generator, type Schema } from './values';
import { toWire, type Payload, type Wire } from './wire';

const { tidyUp } = await fromTests<{ tidyUp: () => Promise<void> }>('every-operation/tidy');

/** They share one valid call, and so also race for whatever it names. */
const AT_ONCE = 8;

const byTable = (rows: Row[]) =>
  groupBy(
    rows.filter(({ id }) => typeof id === 'string'),
    ({ table }) => table,
  );

interface Place {
  world: World;
  rows: Map<string, Row[]>;
  /** A changed write that is taken may rightly show a marked value to someone new. */
  isAsBuilt: boolean;
}

/** Makes valid calls, changes them, and has them judged. */
export class Campaign {
  readonly tally = { sent: 0, followUps: 0, statuses: new Map<number, number>() };
  /** The operations that took at least one changed call, whose own code was therefore reached. */
  readonly reached = new Set<string>();
  readonly withoutStart: string[] = [];
  readonly #generator: Generator;
  readonly #neighboursRows: Map<string, Row[]>;
  #place: Place | undefined;

  constructor(
    private readonly stage: Stage,
    private readonly judge: Judge,
    private readonly neighbour: World,
    neighboursRows: Row[],
    private readonly random: Random,
  ) {
    this.#neighboursRows = byTable(neighboursRows);
    this.#generator = new Generator(random, (like) => this.#anId(like));
  }

  async besiege(entry: Case, requests: number) {
    const { operation, allowed } = entry;
    const schema = schemaOf(operation);
    let start;
    try {
      for (let sent = 0; sent < requests; sent += AT_ONCE) {
        start ??= await this.#startFor(entry, this.random.pick(allowed.length > 0 ? allowed : ['visitor']));
        const { place, persona, input } = start;
        if (sent === 0) place.rows = byTable(await rowsOf(this.stage.rig, place.world));
        const statuses = await times(Math.min(AT_ONCE, requests - sent), () =>
          this.#sendChanged(place, operation, schema, persona, input),
        );
        if (statuses.includes(429)) await this.stage.reset();
        // What was taken may have used the valid call up.
        if (operation.method === 'GET' ? this.random.chance(0.2) : statuses.some((status) => status < 400))
          start = undefined;
      }
    } catch (error) {
      this.withoutStart.push(`${operation.id}: ${String(error)}`);
    }
    await tidyUp();
    if (operation.method === 'GET') return;
    await this.stage.reset();
    await this.stage.server.runJobs();
    if (entry.damages) await this.leaveWorld();
  }

  /** Reads every list once more, over all that has been stored. */
  async leaveWorld() {
    const place = this.#place;
    this.#place = undefined;
    if (!place || place.isAsBuilt) return;
    await Promise.all(this.#readsWith({}).map((entry) => this.#read(place, entry.operation, 'owner', {})));
  }

  /** Earlier writes may have spoiled the world for this case, and then it gets a new one. */
  async #startFor(entry: Case, persona: string): Promise<{ place: Place; persona: string; input: Values }> {
    const isNew = !this.#place;
    const place = (this.#place ??= await this.#newPlace());
    try {
      if (!isNew && !(await this.#isAdmitted(place, entry, persona))) throw new Error('No longer admitted');
      return { place, persona, input: await this.stage.inputFor(entry, place.world, persona) };
    } catch (error) {
      if (isNew) throw error;
      await Promise.all([this.leaveWorld(), this.stage.reset()]);
      return this.#startFor(entry, persona);
    }
  }

  async #newPlace(): Promise<Place> {
    const world = await this.stage.newWorld();
    return { world, rows: byTable(await rowsOf(this.stage.rig, world)), isAsBuilt: true };
  }

  async #isAdmitted({ world }: Place, { operation }: Case, persona: string) {
    const { runtime } = this.stage.rig;
    const { signInId } = personIn(world, persona);
    if (!signInId) return true;
    const caller = await runtime.loadActor(runtime.context(), signInId, world.guild.slug);
    const route = runtime.routes.find((known) => known.operation.id === operation.id);
    return caller && route && admits(route, caller.actor, caller.community);
  }

  async #sendChanged(place: Place, operation: Operation, schema: Schema, allowed: string, input: Values) {
    const { chance, pick } = this.random;
    const { file, chunk, ...valid } = input as Values & Payload;
    const persona = chance(0.1) ? pick(this.stage.personas) : allowed;
    const slug = chance(0.02)
      ? pick([this.neighbour.guild.slug, this.#generator.text()])
      : place.world.guild.slug;
    const hasArguments = operation.input !== undefined || Object.keys(valid).length > 0;
    const target = file && chance(0.6) ? 'form' : chance(hasArguments ? 0.88 : 0.2) ? 'arguments' : 'wire';

    const args = target === 'arguments' ? changeArguments(this.#generator, schema, valid) : valid;
    // What anyone may do in the other community would rightly change it.
    const isAway = slug === this.neighbour.guild.slug;
    const home = isAway && operation.method !== 'GET' ? place.world.guild.slug : slug;
    let wire = toWire(operation, args, {
      file,
      chunk,
      slug: home,
      token: personIn(place.world, persona).token?.(),
    });
    if (target === 'form' && file) wire.body = wrongForm(this.#generator, file);
    // Damage to the bytes could turn the stand-in's address into another.
    if (target === 'wire')
      wire = { ...changeWire(this.#generator, wire), ...('host' in valid && { body: wire.body }) };

    const { status, text } = await this.#send(place, operation, persona, wire);
    this.tally.sent++;
    if (status > 0 && status < 400) this.reached.add(operation.id);
    this.tally.statuses.set(status, (this.tally.statuses.get(status) ?? 0) + 1);
    if (status === 200 && operation.method !== 'GET') {
      place.isAsBuilt = false;
      const made = /^\{"id":"([^"]+)"/.exec(text)?.[1];
      await this.#followUp(place, operation, persona, { ...(made && { id: made, courseId: made }), ...args });
    }
    return status;
  }

  /** A value that was taken may break whatever shows it. */
  async #followUp(place: Place, write: Operation, persona: string, known: Values) {
    const nounOf = ({ path }: Operation) => path.replace('/c/:slug', '').split('/')[1];
    const near = this.#readsWith(known).filter(({ operation }) => nounOf(operation) === nounOf(write));
    if (near.length === 0) return;
    const { operation } = this.random.pick(near);
    const inPath = Object.entries(known).filter(([name]) => operation.path.includes(`:${name}`));
    await this.#read(place, operation, persona, Object.fromEntries(inPath));
  }

  #readsWith(known: Values) {
    return this.stage.cases.filter(
      ({ operation: { method, path } }) =>
        method === 'GET' &&
        [...path.matchAll(PATH_PARAMETER)].every(([, name = '']) => name === 'slug' || name in known),
    );
  }

  async #read(place: Place, operation: Operation, persona: string, args: Values) {
    const { slug, token } = personIn(place.world, persona);
    this.tally.followUps++;
    await this.#send(place, operation, persona, toWire(operation, args, { slug, token: token?.() }));
  }

  #send(place: Place, operation: Operation, persona: string, wire: Wire) {
    const hidden = [
      ...this.neighbour.secrets.filter(({ seenBy }) => !seenBy.includes('newcomer')),
      ...place.world.secrets.filter(({ seenBy }) =>
        place.isAsBuilt ? !seenBy.includes(persona) : seenBy.length === 0,
      ),
    ];
    return this.judge.send(wire, { operation, persona, hidden: hidden.map(({ text }) => text) });
  }

  /** `like` is an id, or the name of a field such as `chapterIds`. */
  #anId(like: unknown) {
    const { pick, chance } = this.random;
    const own = this.#place?.rows ?? this.#neighboursRows;
    const stem = String(like).replace(/y?Ids?$/, '');
    const kindred = [...own].filter(
      ([table, rows]) => table.includes(stem) || rows.some(({ id }) => id === like),
    );
    const from = chance(0.35) ? this.#neighboursRows : own;
    const rows = kindred.length > 0 && chance(0.85) ? from.get(pick(kindred)[0]) : undefined;
    return String(pick(rows ?? pick([...from.values()])).id);
  }
}
