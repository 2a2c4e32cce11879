import { cards, type Scan } from '@rollbook/contract/cards';
import type { Args } from '@rollbook/contract/operation';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { refresh, useWrite } from '@/platform/api';
import { buzz } from '@/platform/device/haptics';
import { dotted } from '@/ui';
import { Sightings } from './sightings';
import { TONES } from './words';

export type Scanner = ReturnType<typeof useScanner>;

/** One check at a time, from the camera or the keyboard. An answer is taken down as soon as the next check begins. */
export function useScanner() {
  const [outcome, setOutcome] = useState<Scan | Error>();
  const [number, setNumber] = useState('');
  const [sightings] = useState(() => new Sightings());
  const isChecking = useRef(false);

  function finish(answer: Scan | Error) {
    isChecking.current = false;
    setOutcome(answer);
  }

  const { run, ...writing } = useWrite(cards.scan, {
    // The answer does not wait for the log.
    refreshes: [],
    onError: finish,
    onDone(scan) {
      finish(scan);
      if (scan.method === 'number' && scan.member) setNumber('');
      buzz(TONES[scan.result]);
      AccessibilityInfo.announceForAccessibility(dotted(scan.message, scan.member?.name));
      void refresh([cards.scans]);
    },
  });

  function check(args: Args<typeof cards.scan>) {
    isChecking.current = true;
    setOutcome(undefined);
    run(args);
  }

  return {
    ...writing,
    outcome,
    number,
    setNumber,
    checkNumber: () => check({ number }),
    seeCode: (code: string) => {
      if (sightings.isStillInView(code, Date.now()) || isChecking.current) return;
      sightings.note(code, Date.now());
      check({ code });
    },
    scanAgain: () => {
      sightings.forget();
      setOutcome(undefined);
    },
  };
}
