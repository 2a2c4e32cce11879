import { Refusal } from './refusal';

/** Stops waiting for work, which itself goes on. */
export function withDeadline<T>(seconds: number, work: Promise<T>) {
  return new Promise<T>((resolve, reject) => {
    const giveUp = () => reject(new Refusal('unavailable', `No answer came in ${seconds} seconds.`));
    const timer = setTimeout(giveUp, seconds * 1000);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
