import { verification, type VerificationPolicy } from '@rollbook/contract/verification';
import { useForm, useRead } from '@/platform/api';
import { Banner, Field, Form, formatCount, IntegerField, Switch } from '@/ui';

const USUAL_MONTHS = 12;

export function PolicyForm({ policy, close }: { policy: VerificationPolicy; close: () => void }) {
  const form = useForm(verification.setPolicy, {
    initial: policy,
    done: 'The policy is saved.',
    onDone: close,
  });
  const months = form.field('everyMonths');
  const interval = verification.previewPolicy.input.safeParse(form.values).data;
  return (
    <Form form={form} submitLabel="Save">
      <Field
        label="What counts as proof"
        kind="multiline"
        optional
        hint="Members read this as they upload."
        {...form.field('instructions')}
      />
      <Switch
        label="Ask everyone regularly"
        value={months.value !== null}
        onChange={(isOn) => months.onChange(isOn ? USUAL_MONTHS : null)}
      />
      {months.value !== null && (
        <IntegerField
          label="Months between requests"
          hint="Counted for each active member with an account, from their last verification or else from joining."
          {...months}
        />
      )}
      {interval && <Preview {...interval} />}
    </Form>
  );
}

function Preview(interval: { everyMonths: number }) {
  const count = useRead(verification.previewPolicy, interval, { save: false }).data?.count;
  if (count === undefined) return null;
  return count > 0 ? (
    <Banner
      tone="warn"
      text={`Saving asks ${formatCount(count, 'member')} at once. They cannot post, chat, enrol or register until they submit.`}
    />
  ) : (
    <Banner tone="neutral" text="Nobody is due yet." />
  );
}
