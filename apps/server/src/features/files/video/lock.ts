import { setTimeout as pause } from 'node:timers/promises';
import type { Lock } from '@tus/server';
import { newId, Refusal, type Context } from '#platform';

const BEAT_MS = 1000;
const LOOK_MS = 250;
/** A holder that has not beaten for ten seconds died with its server. */
const LOOKS_UNTIL_DEAD = 40;
const LOOKS_UNTIL_GIVING_UP = 120;

/**
 * Lets one request at a time, on any server, work on an upload. A phone that lost its connection leaves its last request
 * open, so a newcomer asks the holder to let go. Holders count beats, so that the servers' clocks need not agree.
 */
export function uploadLock(ctx: Context, id: string): Lock {
  const holder = newId();
  let heart: NodeJS.Timeout | undefined;

  const takeOrAsk = () =>
    ctx.transaction(({ db }) =>
      db
        .insertInto('uploadLocks')
        .values({ id, holder, beats: 0, isWanted: false })
        .onConflict((held) => held.columns(['communityId', 'id']).doUpdateSet({ isWanted: true }))
        .returning(['holder', 'beats'])
        .executeTakeFirstOrThrow(),
    );

  const release = (held: { holder: string; beats?: number }) =>
    ctx.transaction(({ db }) =>
      db
        .deleteFrom('uploadLocks')
        .where((eb) => eb.and({ id, ...held }))
        .execute(),
    );

  const beat = () =>
    ctx.transaction(({ db }) =>
      db
        .updateTable('uploadLocks')
        .set((eb) => ({ beats: eb('beats', '+', 1) }))
        .where((eb) => eb.and({ id, holder }))
        .returning('isWanted')
        .executeTakeFirstOrThrow(),
    );

  return {
    async lock(signal, letGo) {
      let [lastSign, silentLooks] = ['', 0];
      for (let looks = 0; looks < LOOKS_UNTIL_GIVING_UP && !signal.aborted; looks++) {
        const held = await takeOrAsk();
        if (held.holder === holder) {
          const carryOn = () => beat().then(({ isWanted }) => (isWanted ? letGo() : undefined), letGo);
          heart = setInterval(() => void carryOn(), BEAT_MS);
          return;
        }
        const sign = `${held.holder} ${held.beats}`;
        [lastSign, silentLooks] = [sign, sign === lastSign ? silentLooks + 1 : 0];
        await (silentLooks < LOOKS_UNTIL_DEAD ? pause(LOOK_MS) : release(held));
      }
      throw new Refusal('unavailable', 'Another request is still sending this video. Try again.');
    },

    async unlock() {
      clearInterval(heart);
      await release({ holder });
    },
  };
}
