import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const KEPT_MS = 5000;

/** Makes the function that answers. It runs on the thread from its own text, so it may use nothing but its arguments. */
export type Answerer<Library, Question, Answer> = (
  library: Library,
  given: string,
) => (question: Question) => Answer;

const scriptOf = (answerer: string) => `const { parentPort, workerData } = require('node:worker_threads');
  const answerTo = (${answerer})(require(workerData.library), workerData.given);
  parentPort.on('message', (question) => {
    try { parentPort.postMessage({ answer: answerTo(question) }); }
    catch (error) { parentPort.postMessage({ failure: error.message }); }
  });`;

interface Waiting<Answer> {
  resolve: (answer: Answer) => void;
  reject: (error: unknown) => void;
}

/**
 * Answers questions in turn, beside the event loop. It starts when it is first asked. One that `remembers` what it was
 * asked before runs until it is ended, and any other also ends when it has long been idle.
 */
export class Thread<Question, Answer> {
  #running: { worker: Worker; waiting: Waiting<Answer>[] } | undefined;
  #idle: NodeJS.Timeout | undefined;

  constructor(
    private readonly library: string,
    private readonly answerer: Answerer<never, Question, Answer>,
    private readonly options: { given?: string; remembers?: true },
  ) {}

  get backlog() {
    return this.#running?.waiting.length ?? 0;
  }

  ask(question: Question) {
    clearTimeout(this.#idle);
    const { worker, waiting } = (this.#running ??= this.#start());
    return new Promise<Answer>((resolve, reject) => {
      worker.postMessage(question);
      waiting.push({ resolve, reject });
    });
  }

  async end() {
    const running = this.#running;
    this.#running = undefined;
    clearTimeout(this.#idle);
    await running?.worker.terminate();
  }

  #start() {
    const workerData = {
      library: createRequire(import.meta.url).resolve(this.library),
      given: this.options.given,
    };
    const worker = new Worker(scriptOf(this.answerer.toString()), { eval: true, execArgv: [], workerData });
    const waiting: Waiting<Answer>[] = [];
    let cause: unknown;
    worker.on('message', ({ answer, failure }: { answer: Answer; failure?: string }) => {
      const asker = waiting.shift();
      if (failure === undefined) asker?.resolve(answer);
      else asker?.reject(new Error(failure));
      if (waiting.length === 0 && !this.options.remembers)
        this.#idle = setTimeout(() => void this.end(), KEPT_MS).unref();
    });
    worker.on('error', (error) => (cause = error));
    worker.on('exit', () => {
      if (this.#running?.worker === worker) this.#running = undefined;
      for (const { reject } of waiting.splice(0))
        reject(new Error('A thread ended before it had answered', { cause }));
    });
    return { worker, waiting };
  }
}
