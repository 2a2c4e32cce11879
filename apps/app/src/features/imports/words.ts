import type { Import, Summary } from '@rollbook/contract/imports';
import { dotted, type Status } from '@/ui';

export const STATES: Record<Import['state'], Status> = {
  rehearsing: { label: 'Rehearsing', tone: 'accent' },
  blocked: { label: 'Needs you', tone: 'warn' },
  ready: { label: 'Not applied', tone: 'warn' },
  applying: { label: 'Applying', tone: 'accent' },
  applied: { label: 'Applied', tone: 'good' },
  undoing: { label: 'Undoing', tone: 'accent' },
  undone: { label: 'Undone', tone: 'neutral' },
};

export const describeCounts = ({ counts }: Summary) =>
  dotted(
    ...Object.entries(counts).map(([outcome, count]) => count > 0 && `${count.toLocaleString()} ${outcome}`),
  );
