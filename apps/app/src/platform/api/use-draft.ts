import { useState } from 'react';
import { queryClient } from './cache';
import { useViewpoint } from './viewpoint';

/** State that outlives its screen, until the user signs out or the app is closed. Setting it to nothing starts afresh. */
export function useDraft<Draft>(name: string, blank: Draft) {
  const { userId, slug } = useViewpoint();
  const key = ['draft', name, userId, slug];
  const [draft, setDraft] = useState(() => queryClient.getQueryData<Draft>(key));

  function change(next: Draft | undefined) {
    setDraft(next);
    if (next === undefined) queryClient.removeQueries({ queryKey: key });
    else queryClient.setQueryData(key, next);
  }
  return [draft ?? blank, change] as const;
}
