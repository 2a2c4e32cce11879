import { door, type DoorAnswer } from '@rollbook/contract/door';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Sightings } from '@/features/cards/sightings';
import { TONES } from '@/features/cards/words';
import { refresh, useWrite } from '@/platform/api';
import { buzz } from '@/platform/device/haptics';
import { dotted } from '@/ui';
import { FINDINGS } from './findings';

export type Door = ReturnType<typeof useDoor>;

/** One person at a time, from the camera or the search. */
export function useDoor(id: string) {
  const [outcome, setOutcome] = useState<DoorAnswer | Error>();
  const [sightings] = useState(() => new Sightings());
  const isChecking = useRef(false);

  function show(answer: DoorAnswer | Error) {
    isChecking.current = false;
    setOutcome(answer);
    if (answer instanceof Error) return;
    const { light, text } = FINDINGS[answer.finding];
    buzz(TONES[light]);
    AccessibilityInfo.announceForAccessibility(dotted(text, answer.person?.name));
    void refresh([door.events]);
  }

  function begin() {
    isChecking.current = true;
    setOutcome(undefined);
  }

  // The answer does not wait for the count.
  const check = useWrite(door.check, { refreshes: [], onDone: show, onError: show });
  const admit = useWrite(door.admit, { refreshes: [], onDone: show, onError: show });
  const undo = useWrite(door.undo, { done: 'The check-in is undone.', onDone: () => setOutcome(undefined) });

  return {
    outcome,
    show,
    busy: check.busy || admit.busy,
    isOffline: Boolean(check.disabledBecause),
    seeCode: (code: string) => {
      if (sightings.isStillInView(code, Date.now()) || isChecking.current) return;
      sightings.note(code, Date.now());
      begin();
      check.run({ id, code });
    },
    check: (membershipId: string) => {
      begin();
      check.run({ id, membershipId });
    },
    admit: (membershipId: string) => {
      begin();
      admit.run({ id, membershipId });
    },
    undo: (membershipId: string) => undo.run({ id, membershipId }),
  };
}
