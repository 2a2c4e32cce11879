import { applications } from '@rollbook/contract/applications';
import type { Args } from '@rollbook/contract/operation';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWrite } from '@/platform/api';
import { failedWith } from '@/platform/api/http';
import { useLeaveWarning } from '@/platform/device/leave-warning';

const EVERY_MS = 1000;

/** Sends answers to the draft while they are typed, and on leaving. Gives whether the server has them all. */
export function useAutosave(values: Partial<Args<typeof applications.saveAnswers>>) {
  const typed = JSON.stringify(values);
  const [saved, setSaved] = useState(typed);
  const [refused, setRefused] = useState<string>();
  const { run, disabledBecause } = useWrite(applications.saveAnswers, {
    refreshes: [applications.mine],
    onDone: () => setSaved(typed),
    // Continue says why. Until then, the same answers are not sent again.
    onError: (error) => setRefused(failedWith(error, 'offline') ? undefined : typed),
  });
  const save = useEffectEvent(() => {
    const { categoryId, answers } = values;
    if (categoryId && !disabledBecause && typed !== saved && typed !== refused)
      run({ categoryId, answers, unfinished: true });
  });

  useEffect(() => {
    const timer = setInterval(() => save(), EVERY_MS);
    return () => {
      clearInterval(timer);
      save();
    };
  }, []);
  useLeaveWarning(typed !== saved);
  return typed === saved;
}
