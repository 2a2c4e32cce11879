import type { Runtime } from '../runtime';
import { LANES, type Lane } from './job';
import { claimJob, runJob, scheduleRecurringJobs } from './queue';

const JOBS_AT_ONCE_PER_LANE = 4;
/** Catches jobs that come due, and those enqueued by other processes. */
const POLL_MS = 1000;
const COMPLAIN_EVERY_MS = 60_000;

export class Worker {
  readonly #hands = new Map<Promise<void>, Lane>();
  #poll: NodeJS.Timeout | undefined;
  #stopped = false;
  #isScheduled = false;
  #complainedAt = -Infinity;

  constructor(private readonly runtime: Runtime) {}

  async start() {
    await this.#schedule();
    this.runtime.events.on('jobDue', this.#wake);
    this.#poll = setInterval(() => {
      if (!this.#isScheduled) void this.#schedule();
      this.#wake();
    }, POLL_MS);
  }

  /** A server that starts on a full disk cannot write, and should still answer reads. */
  #schedule() {
    return scheduleRecurringJobs(this.runtime).then(() => (this.#isScheduled = true), this.#complain);
  }

  /** Runs every job that is due, and those they enqueue. */
  async drain() {
    do await this.#idle();
    while ((await Promise.all(LANES.map((lane) => this.#work(lane)))).includes(true));
  }

  /** Lets the jobs in hand finish. */
  async stop() {
    this.#stopped = true;
    clearInterval(this.#poll);
    await this.#idle();
  }

  async #idle() {
    while (this.#hands.size > 0) await Promise.all(this.#hands.keys());
  }

  readonly #wake = (only?: Lane) => {
    for (const lane of only ? [only] : LANES) this.#addHand(lane);
  };

  /** Every lane fails each second of an outage, which would bury the rest of the log. */
  readonly #complain = (error: unknown) => {
    if (performance.now() - this.#complainedAt < COMPLAIN_EVERY_MS) return;
    this.#complainedAt = performance.now();
    this.runtime.log.error({ err: error }, 'The job queue cannot be used');
  };

  #addHand(lane: Lane) {
    if ([...this.#hands.values()].filter((its) => its === lane).length >= JOBS_AT_ONCE_PER_LANE) return;
    const hand: Promise<void> = this.#work(lane)
      .catch(this.#complain)
      .then(() => void this.#hands.delete(hand));
    this.#hands.set(hand, lane);
  }

  /** Says whether there was anything to do. */
  async #work(lane: Lane) {
    let worked = false;
    for (let row; !this.#stopped && (row = await claimJob(this.runtime, lane)); worked = true) {
      this.#addHand(lane);
      await runJob(this.runtime, row);
    }
    return worked;
  }
}
