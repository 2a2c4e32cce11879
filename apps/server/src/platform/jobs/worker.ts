import type { Runtime } from '../runtime';
import { claimJob, runJob, scheduleRecurringJobs, type Lane } from './queue';

const LANES: Lane[] = ['urgent', 'normal', 'bulk'];
const JOBS_AT_ONCE_PER_LANE = 4;
/** Catches jobs that come due, and those enqueued by other processes. */
const POLL_MS = 1000;

export class Worker {
  readonly #running: Record<Lane, Set<Promise<void>>> = {
    urgent: new Set(),
    normal: new Set(),
    bulk: new Set(),
  };
  #poll: NodeJS.Timeout | undefined;
  #stopped = false;

  constructor(private readonly runtime: Runtime) {}

  async start() {
    await scheduleRecurringJobs(this.runtime);
    this.runtime.events.on('jobDue', this.#wake);
    this.#poll = setInterval(this.#wake, POLL_MS);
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
    const hands = () => LANES.flatMap((lane) => [...this.#running[lane]]);
    while (hands().length > 0) await Promise.all(hands());
  }

  readonly #wake = () => {
    for (const lane of LANES) this.#addHand(lane);
  };

  #addHand(lane: Lane) {
    const running = this.#running[lane];
    if (running.size >= JOBS_AT_ONCE_PER_LANE) return;
    const hand: Promise<void> = this.#work(lane)
      .catch((error: unknown) => this.runtime.log.error({ err: error }, 'The job queue cannot be read'))
      .then(() => void running.delete(hand));
    running.add(hand);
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
