import type { Context } from '../context';
import { catchUp, latestSerial, readEdition, type Edition, type Source } from './edition';

/** When changes have added this many segments, the catalogue is read afresh while the old one goes on serving. */
const SEGMENTS_ADDED = 20;

/** One server's copy of one community's catalogue. */
export class Copy {
  #edition: Edition | undefined;
  #updating: Promise<void> | undefined;
  #renewAt = SEGMENTS_ADDED;

  constructor(private readonly source: Source) {}

  async current(ctx: Context) {
    const serial = await latestSerial(ctx.db);
    while (!this.#edition || this.#edition.serial < serial)
      await (this.#updating ??= this.#update(ctx).finally(() => (this.#updating = undefined)));
    if (this.#edition.segments.length >= this.#renewAt) void this.#renew(ctx);
    return this.#edition.segments;
  }

  async #update({ db }: Context) {
    const before = this.#edition;
    const edition = await (before ? catchUp(db, this.source, before) : readEdition(db, this.source));
    if (this.#edition === before) this.#edition = edition;
  }

  async #renew({ db, log }: Context) {
    this.#renewAt = Infinity;
    try {
      let edition = await readEdition(db, this.source);
      const serial = await latestSerial(db);
      while (edition.serial < serial) edition = await catchUp(db, this.source, edition);
      this.#edition = edition;
    } catch (error) {
      log.warn({ err: error }, 'A catalogue could not be read afresh');
    }
    this.#renewAt = (this.#edition?.segments.length ?? 0) + SEGMENTS_ADDED;
  }
}
