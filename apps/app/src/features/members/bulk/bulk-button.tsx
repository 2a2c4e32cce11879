import type { Selection } from '@rollbook/contract/members';
import type { ReactNode } from 'react';
import { SheetButton, type Glyph } from '@/ui';
import { formatPeople } from '../words';

/** The people ticked in the list. An action calls `clear` once it has started, which also closes its sheet. */
export interface Selected {
  selection: Selection;
  count: number;
  clear: () => void;
}

/** Asks first, and says how many people it is about. `children` is the form that starts the run. */
export function BulkButton({
  label,
  icon,
  count,
  children,
}: {
  label: string;
  icon: Glyph;
  count: number;
  children: ReactNode;
}) {
  return (
    <SheetButton label={label} icon={icon} title={`${label}: ${formatPeople(count)}`}>
      {() => children}
    </SheetButton>
  );
}
