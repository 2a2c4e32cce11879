import type { Tokens } from '@rollbook/contract/accounts';
import { ProviderAnswer, sso, type Hurdle } from '@rollbook/contract/sso';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { call, refresh } from '@/platform/api';
import { withNext } from '@/platform/session/next-path';
import { beginSession, TOKEN_DELIVERY, useUserId } from '@/platform/session/session';
import { Banner, Button, CoverScreen, goBack, Skeleton, toast } from '@/ui';
import { HurdleForm } from './hurdle-form';
import { comeBack, type Note } from './trip';

const NOT_BEGUN_HERE = 'This sign-in was not begun here, or is already over. Start again.';

async function goOn(next: string, tokens: Tokens | undefined) {
  if (tokens) await beginSession(tokens);
  else toast('The link is made.');
  // On a phone the screen that began the trip lies beneath this one. It is `next`, or goes there by itself.
  goBack(next);
  void refresh();
}

/** Where the browser comes back to from a provider. */
export function ReturnScreen() {
  const answer = ProviderAnswer.safeParse(useLocalSearchParams()).data;
  const [next, setNext] = useState('/');
  const [hurdle, setHurdle] = useState<Hurdle>();
  const [failure, setFailure] = useState<string>();
  const wayBack = useUserId() ? next : withNext('/sign-in', next);

  const finish = useEffectEvent(async (note: Note | null) => {
    if (!note || !answer) throw new Error(NOT_BEGUN_HERE);
    setNext(note.next);
    const outcome = await call(sso.finish, { ...TOKEN_DELIVERY, verifier: note.verifier, answer });
    if (outcome.hurdle) setHurdle(outcome.hurdle);
    else await goOn(note.next, outcome.tokens);
  });
  useEffect(() => {
    comeBack()
      .then((note) => finish(note))
      .catch((error: unknown) => setFailure((error as Error).message));
  }, []);

  return (
    <CoverScreen title="Single sign-on">
      {hurdle && <HurdleForm {...hurdle} onDone={(tokens) => goOn(next, tokens)} />}
      {failure ? <Banner tone="bad" text={failure} /> : null}
      {(hurdle ?? failure) ? (
        <Button kind={hurdle ? 'quiet' : 'primary'} label="Go back" onPress={() => goBack(wayBack)} />
      ) : (
        <Skeleton blocks={[44]} />
      )}
    </CoverScreen>
  );
}
