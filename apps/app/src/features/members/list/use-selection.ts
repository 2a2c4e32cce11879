import type { Named } from '@rollbook/contract/schemas';
import { useState } from 'react';
import { toggled } from '@/ui';

/** Who is ticked. "All" means all who match, loaded or not. Another filter starts afresh. */
export function useSelection<Filter>(filter: Filter, matching = 0) {
  const nobody = { of: JSON.stringify(filter), all: false, flipped: [] as string[] };
  const [state, setState] = useState(nobody);
  if (state.of !== nobody.of) setState(nobody);

  const { all, flipped } = state;
  const selection = all ? { filter, except: flipped } : { ids: flipped };
  const count = all ? matching - flipped.length : flipped.length;
  const isWhole = all && flipped.length === 0;
  // From the latest state, since a long list draws its rows a moment after the screen.
  const flip = (id: string) => setState((latest) => ({ ...latest, flipped: toggled(latest.flipped, id) }));
  return {
    selection,
    count,
    clear: () => setState(nobody),
    all: {
      label: 'Select everyone who matches',
      checked: isWhole || (count > 0 && ('mixed' as const)),
      onPress: () => setState({ ...nobody, all: !isWhole }),
    },
    one: ({ id, name }: Named) => ({
      label: `Select ${name}`,
      checked: all !== flipped.includes(id),
      onPress: () => flip(id),
    }),
  };
}
