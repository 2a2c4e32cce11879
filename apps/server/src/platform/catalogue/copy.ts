import { later } from '../clock';
import type { Context } from '../context';
import { catchUp, latestSerial, readEdition, type Edition, type Source } from './edition';

/**
 * When changes have added so many segments, the catalogue is read afresh while the old one goes on serving. That waits
 * longer while they keep coming, as they do during an import.
 */
const SEGMENTS_ADDED = { whenQuiet: 10, atMost: 1000 };

/** One server's copy of one community's catalogue. */
export class Copy {
  #edition: Edition | undefined;
  #updating: Promise<void> | undefined;
  #isRenewing = false;
  #quietFrom = '';

  constructor(private readonly source: Source) {}

  async current(ctx: Context) {
    const serial = await latestSerial(ctx.db);
    while (!this.#edition || this.#edition.serial < serial)
      await (this.#updating ??= this.#update(ctx).finally(() => (this.#updating = undefined)));
    const allowed = ctx.now < this.#quietFrom ? SEGMENTS_ADDED.atMost : SEGMENTS_ADDED.whenQuiet;
    if (this.#edition.added > allowed && !this.#isRenewing) void this.#renew(ctx);
    return this.#edition.segments;
  }

  async #update({ db, now }: Context) {
    const before = this.#edition;
    const edition = await (before ? catchUp(db, this.source, before) : readEdition(db, this.source));
    if (this.#edition === before) this.#edition = edition;
    if (edition.added !== before?.added) this.#quietFrom = later(now, { seconds: 5 });
  }

  async #renew({ db, log, stopping }: Context) {
    this.#isRenewing = true;
    try {
      let edition = await readEdition(db, this.source);
      const serial = await latestSerial(db);
      while (edition.serial < serial) edition = await catchUp(db, this.source, edition);
      this.#edition = edition;
    } catch (error) {
      if (!stopping.aborted) log.warn({ err: error }, 'A catalogue could not be read afresh');
    }
    this.#isRenewing = false;
  }
}
