/** Runs `work` so many times at once. A failure is thrown only once all have ended, so that a retry meets none of them. */
export async function sideBySide(count: number, work: () => Promise<void>) {
  const hands = Array.from({ length: count }, work);
  await Promise.allSettled(hands);
  await Promise.all(hands);
}
