import type { Args, Operation } from '@rollbook/contract/operation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldError, FieldErrors, FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import type { FormState } from '@/ui';
import { useLeaveWarning } from '../device/leave-warning';
import { keyOf, queryClient } from './cache';
import type { CallArgs, PickedFile } from './call';
import { ApiError } from './http';
import { useFormLibrary } from './use-form-library';
import { useWrite, type WriteOptions } from './use-write';
import { useViewpoint } from './viewpoint';

interface FormOptions<Op extends Operation> extends WriteOptions<Op> {
  /** The starting values, with the path's parameters and any input that has no field. */
  initial: Partial<Args<Op>>;
  /** By default, what was typed and not saved is still there on coming back. Turn that off for passwords and keys. */
  keepDraft?: boolean;
  /** What an upload sends with the fields. */
  file?: PickedFile | undefined;
}

export interface ApiForm<Values extends FieldValues> extends FormState {
  values: Values;
  isDirty: boolean;
  /** Props for the control of one field. */
  field<Name extends FieldPath<Values>>(
    name: Name,
  ): {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
    error: string | undefined;
  };
}

/** A form for one operation, checked by the contract's own schema. The server's objections land beside their fields. */
export function useForm<Op extends Operation & { input: z.ZodType }>(
  operation: Op,
  { initial, keepDraft = true, file, onDone, onError, ...options }: FormOptions<Op>,
): ApiForm<Args<Op>> {
  const { get, useHookForm, useWatch, zodResolver } = useFormLibrary();
  const viewpoint = useViewpoint();
  const draftKey = ['draft', ...keyOf(operation, viewpoint, initial)];
  const [restored, setRestored] = useState(() => queryClient.getQueryData<FieldValues>(draftKey));
  const [error, setError] = useState<string>();
  const [shownFields] = useState(() => new Set<string>());
  const wantsFocus = useRef(false);

  const form = useHookForm({
    defaultValues: restored ?? (initial as FieldValues),
    resolver: zodResolver(operation.input as z.ZodType<FieldValues, FieldValues>, undefined, { raw: true }),
  });
  const values = useWatch({ control: form.control });
  const { errors, isDirty, isSubmitted } = form.formState;
  useLeaveWarning(keepDraft && isDirty);

  // A form that opened on a saved copy, and is still untouched, must not write those old values back.
  const follow = useEffectEvent(() => {
    if (!isDirty && !restored) form.reset(initial);
  });
  const spelledInitial = JSON.stringify(initial);
  useEffect(() => follow(), [spelledInitial]);

  function startOver(from: FieldValues) {
    queryClient.removeQueries({ queryKey: draftKey, exact: true });
    setRestored(undefined);
    form.reset(from);
  }

  function explain(messages: [name: string, message: string][]) {
    wantsFocus.current = true;
    const unseen = messages.filter(([name]) => !shownFields.has(name)).map(([, message]) => message);
    setError(unseen[0] ?? (shownFields.size > 4 ? 'Some fields need another look.' : undefined));
  }

  const write = useWrite(operation, {
    ...options,
    onDone(output, args) {
      startOver(args);
      return onDone?.(output, args);
    },
    onError(failure) {
      const fields = failure instanceof ApiError ? Object.entries(failure.fields) : [];
      for (const [name, message] of fields) form.setError(name, { message });
      if (fields.length > 0) explain(fields);
      else setError(failure.message);
      onError?.(failure);
    },
  });

  function change(name: string, value: unknown) {
    wantsFocus.current = false;
    setError(undefined);
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    if (keepDraft) queryClient.setQueryData(draftKey, structuredClone(form.getValues()));
  }

  return {
    values: values as Args<Op>,
    isDirty,
    busy: write.busy,
    disabledBecause: write.disabledBecause,
    error,
    discardRestored: restored && (() => startOver(initial)),
    field(name) {
      shownFields.add(name);
      const problem: FieldError | undefined = get(errors, name);
      return {
        value: get(values, name),
        onChange: (value) => change(name, value),
        error: problem?.message ?? problem?.root?.message,
      };
    },
    submit() {
      setError(undefined);
      void form.handleSubmit(
        (valid) => write.run({ ...valid, ...(file && { file }) } as CallArgs<Op>),
        (wrong) => explain(flatten(wrong)),
      )();
    },
    claimFocus() {
      const isFirst = wantsFocus.current;
      wantsFocus.current = false;
      return isFirst;
    },
  };
}

function flatten(errors: FieldErrors, prefix = ''): [string, string][] {
  return Object.entries(errors).flatMap(([name, inner = {}]): [string, string][] =>
    typeof inner.message === 'string'
      ? [[prefix + name, inner.message]]
      : flatten(inner as FieldErrors, `${prefix}${name}.`),
  );
}
