import { records, type MemberRecord } from '@rollbook/contract/records';
import { roll } from '@rollbook/contract/roll';
import { useForm, useRead, useWrite } from '@/platform/api';
import { Banner, ConfirmButton, DateField, Form, SheetButton, Text } from '@/ui';

const NEWS = { resigned: 'has resigned', left: 'has left', died: 'has died' };

export function DepartureBanner({ record: { id, name, departure, status, can } }: { record: MemberRecord }) {
  const { run: takeBack, ...takingBack } = useWrite(records.takeBackDeparture, { done: 'It is taken back.' });
  if (!departure || status === 'applicant') return null;
  return (
    <Banner
      tone="neutral"
      title={`${name} ${NEWS[departure]}`}
      text="Their terms have ended, and no messages go to them."
    >
      {can.takeBackDeparture && (
        <ConfirmButton
          label="Take this back"
          question={{
            title: 'Was this recorded by mistake?',
            text: 'Their terms return as they were, and messages reach them again. Any role or duty has to be given again by an owner.',
          }}
          {...takingBack}
          onPress={() => takeBack({ id })}
        />
      )}
    </Banner>
  );
}

export function DepartureButtons({ record: { id, name, can } }: { record: MemberRecord }) {
  const on = useRead(roll.choices, {}).data?.today;
  const kinds = [
    { kind: 'resigned', noun: 'resignation', isOffered: can.recordResignation },
    { kind: 'died', noun: 'death', isOffered: can.recordDeath },
  ] as const;
  return kinds.map(
    ({ kind, noun, isOffered }) =>
      isOffered && (
        <SheetButton key={kind} label={`Record a ${noun}`} title={`Record the ${noun} of ${name}`}>
          {(close) => <DepartureForm initial={{ id, kind, on }} noun={noun} close={close} />}
        </SheetButton>
      ),
  );
}

interface DepartureFormProps {
  initial: { id: string; kind: 'resigned' | 'died'; on: string | undefined };
  noun: string;
  close: () => void;
}

function DepartureForm({ initial, noun, close }: DepartureFormProps) {
  const form = useForm(records.depart, { initial, done: `The ${noun} is recorded.`, onDone: close });
  return (
    <Form
      form={form}
      submitLabel={`Record the ${noun}`}
      submitKind="solidDanger"
      secondary={{ label: 'Cancel', onPress: close }}
    >
      <Text>
        Their terms and duties end on that day, with no grace, and no more messages go to them. An application
        that is not decided yet is deleted.
      </Text>
      <DateField label={`Date of ${noun}`} {...form.field('on')} />
    </Form>
  );
}
