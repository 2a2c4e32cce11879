import { conflict, later, type Reader } from '#platform';

const GOOD_FOR_MINUTES = 20;

/** Something half done, sealed and handed to the app, so that any server can take the next step. */
export function ticketFor<Contents>(purpose: string) {
  return {
    issue: ({ keys, now }: Reader, contents: Contents) =>
      keys.encrypt(purpose, JSON.stringify([later(now, { minutes: GOOD_FOR_MINUTES }), contents])),

    open({ keys, now }: Reader, ticket: string): Contents {
      try {
        const [endsAt, contents] = JSON.parse(keys.decrypt(purpose, ticket)) as [string, Contents];
        if (now < endsAt) return contents;
      } catch {
        // One that is not ours is answered like one that has run out.
      }
      throw conflict('This took too long. Start again.');
    },
  };
}
