import type { Args, Operation } from '@rollbook/contract/operation';
import { saveBytes } from '../device/documents';
import type { CallArgs } from './call';
import { useWrite } from './use-write';

/** Props for a button that saves what an operation answers as a file. */
export function useDownload<Op extends Operation & { transfer: 'download' }>(
  operation: Op,
  args: Args<Op>,
  name: string,
) {
  const { run, ...state } = useWrite(operation, {
    refreshes: [],
    onDone: (bytes) => saveBytes(bytes as unknown as ArrayBuffer, name),
  });
  return { ...state, onPress: () => run(args as CallArgs<Op>) };
}
