import type { OwnRecord } from '@rollbook/contract/records';
import type { ReactNode } from 'react';
import { Banner, Form, type FormState } from '@/ui';

export interface Binding<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  error: string | undefined;
  hint?: string;
}

type EditForm = FormState & { field: (name: 'version') => Binding<string> };

/**
 * An edit holds only what was typed, and the version of the record on which the typing began. All else follows the
 * record as others change it, so saving never writes an old value back.
 */
export function editOf(form: EditForm, record: OwnRecord) {
  const version = form.field('version');
  const isOvertaken = (version.value ?? record.version) !== record.version;
  return {
    isOvertaken,
    form: {
      ...form,
      error: isOvertaken ? undefined : form.error,
      submit() {
        version.onChange(record.version);
        form.submit();
      },
    },
    /** Props for a control that shows `saved` until something is typed over it. */
    over: <Value,>(typed: Binding<Value>, saved: NoInfer<Value>, inWords: string | null): Binding<Value> => ({
      value: typed.value === undefined ? saved : typed.value,
      error: typed.error,
      ...(isOvertaken && typed.value !== undefined && { hint: `On the record now: ${inWords || 'nothing'}` }),
      onChange(value) {
        if (!version.value) version.onChange(record.version);
        typed.onChange(value);
      },
    }),
  };
}

export function RecordEditForm({ edit, children }: { edit: ReturnType<typeof editOf>; children: ReactNode }) {
  return (
    <Form form={edit.form} submitLabel={edit.isOvertaken ? 'Save my changes too' : 'Save'}>
      {children}
      {edit.isOvertaken && (
        <Banner
          tone="warn"
          title="Someone else changed this record"
          text="Their changes are shown above, and what you typed is still here. Under each field that you changed is what the record says now."
        />
      )}
    </Form>
  );
}
