import type { Operation } from '@rollbook/contract/operation';
import { useWrite } from '@/platform/api';
import type { CallArgs } from '@/platform/api/call';

/** The second button of a form that asks for an e-mailed code. */
export function useResend<Op extends Operation>(operation: Op, args: CallArgs<Op>) {
  const { run, ...state } = useWrite(operation, { done: 'A new code is on its way.' });
  return { label: 'Send a new code', ...state, onPress: () => run(args) };
}
