import type { Operation } from '@rollbook/contract/operation';
import { useState } from 'react';
import { Form, Text } from '@/ui';
import type { CallArgs } from './api/call';
import { useWrite, type WriteOptions } from './api/use-write';

interface ConfirmWriteProps<Op extends Operation> extends Pick<WriteOptions<Op>, 'done' | 'refreshes'> {
  operation: Op;
  args: CallArgs<Op>;
  text: string;
  label: string;
  close: () => void;
  onDone?: () => void;
}

/** For inside a menu or a sheet: says what a write will do, and does it. */
export function ConfirmWrite<Op extends Operation>({
  operation,
  args,
  text,
  label,
  close,
  onDone,
  ...options
}: ConfirmWriteProps<Op>) {
  const [error, setError] = useState<Error>();
  const { run, ...state } = useWrite(operation, {
    ...options,
    onError: setError,
    onDone() {
      close();
      onDone?.();
    },
  });
  const form = { ...state, submit: () => run(args), error: error?.message, claimFocus: () => false };
  return (
    <Form
      form={form}
      submitLabel={label}
      submitKind="solidDanger"
      secondary={{ label: 'Cancel', onPress: close }}
    >
      <Text>{text}</Text>
    </Form>
  );
}
