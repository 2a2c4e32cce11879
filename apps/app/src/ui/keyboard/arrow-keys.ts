import type { KeyboardEvent } from 'react';

// Only a browser reports keys to a view, so on a phone these do nothing.

const DOWN = { ArrowUp: -1, ArrowDown: 1 };
const ACROSS = { ArrowLeft: -1, ArrowRight: 1 };

const moveBy = (steps: Record<string, number>, { presses = false } = {}): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    const [step, from] = [steps[event.key], event.target as HTMLElement];
    if (!step || event.altKey || event.metaKey) return;
    const role = from.getAttribute('role') ?? '';
    const alike = [...event.currentTarget.querySelectorAll<HTMLElement>(`[role="${role}"]`)];
    const to = alike.includes(from) && alike[alike.indexOf(from) + step];
    if (!to) return;
    event.preventDefault();
    event.stopPropagation();
    to.focus();
    if (presses) to.click();
  },
});

/** Props for a group, in which the arrow keys then lead from one control to the next of the same role. */
export const ARROW_KEYS = {
  down: moveBy(DOWN),
  across: moveBy(ACROSS),
  choosing: moveBy({ ...DOWN, ...ACROSS }, { presses: true }),
};

/** The one option of a group at which Tab stops. */
export const tabStopAmong = <Value>(options: readonly { value: Value }[], chosen: Value | null | undefined) =>
  (options.find(({ value }) => value === chosen) ?? options[0])?.value;
