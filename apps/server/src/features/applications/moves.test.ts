import { LogEntry } from '@rollbook/contract/applications';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { move } from './moves';

const anySteps = fc.array(fc.record({ approverRole: fc.constantFrom('staff', 'faculty') }), {
  minLength: 1,
  maxLength: 3,
});
const anyEvents = fc.array(fc.constantFrom('approved', ...LogEntry.shape.event.options), { minLength: 20 });

test('whatever is tried, an application is approved exactly when each step was, in order, by its role', () => {
  fc.assert(
    fc.property(anySteps, anyEvents, (steps, events) => {
      let state = { status: 'draft', currentStep: null, steps };
      const approvedBy = [];
      for (const event of events) {
        const next = move(state, event);
        if (!next) continue;
        expect(['approved', 'rejected']).not.toContain(state.status);
        if (event === 'approved') approvedBy.push(state.waitingFor);
        if (event === 'info_requested' || event === 'replied')
          expect(next.currentStep).toBe(state.currentStep);
        expect(next.reachedFaculty).toBe(state.reachedFaculty || next.waitingFor === 'faculty');
        state = { ...state, ...next };
      }
      expect(approvedBy).toEqual(steps.slice(0, approvedBy.length).map(({ approverRole }) => approverRole));
      expect(state.status === 'approved').toBe(approvedBy.length === steps.length);
    }),
  );
});
