import { records, type MemberRecord, type Term } from '@rollbook/contract/records';
import { roll, type RollChoices } from '@rollbook/contract/roll';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useRead } from '@/platform/api';
import { Card, Form, formatDay, ListRow, QueryView, RowsCard, Section, SheetButton, Text } from '@/ui';
import { AdmissionFields, TermFields, usualAdmission } from './admission-fields';

const describeTerm = ({ startsOn, endsOn }: Term) =>
  endsOn ? `${formatDay(startsOn)} to ${formatDay(endsOn)}` : `For life, from ${formatDay(startsOn)}`;

export function TermsPanel({ record }: { record: MemberRecord }) {
  const query = useRead(roll.choices, {});
  return (
    <Section
      title="Terms"
      action={
        record.can.admit && (
          <SheetButton kind="quiet" icon={Plus} label="Admit as a member" title={`Admit ${record.name}`}>
            {(close) => (
              <QueryView query={query}>
                {(choices) => <AdmitForm {...{ record, choices, close }} />}
              </QueryView>
            )}
          </SheetButton>
        )
      }
    >
      {record.terms.length === 0 ? (
        <Card>
          <Text color="muted">No terms yet. Admission gives a number, a term and a card.</Text>
        </Card>
      ) : (
        <RowsCard>
          {record.terms.map((term) => (
            <ListRow
              key={term.id}
              title={describeTerm(term)}
              subtitle={term.category}
              actions={
                record.can.changeStanding && (
                  <SheetButton
                    kind="quiet"
                    label="Edit"
                    aria-label={`Edit ${describeTerm(term)}`}
                    title="Correct this term"
                  >
                    {(close) => <TermForm id={record.id} term={term} close={close} />}
                  </SheetButton>
                )
              }
            />
          ))}
        </RowsCard>
      )}
    </Section>
  );
}

function AdmitForm({
  record,
  choices,
  close,
}: {
  record: MemberRecord;
  choices: RollChoices;
  close: () => void;
}) {
  const form = useForm(records.admit, {
    initial: { id: record.id, admission: usualAdmission(choices) },
    done: `${record.name} is on the roll.`,
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Admit">
      <AdmissionFields form={form} choices={choices} isReturning={record.joinedOn !== null} />
    </Form>
  );
}

function TermForm({
  id,
  term: { id: termId, startsOn, endsOn },
  close,
}: {
  id: string;
  term: Term;
  close: () => void;
}) {
  const form = useForm(records.correctTerm, {
    initial: { id, termId, startsOn, endsOn },
    done: 'The term is corrected.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      <TermFields startsOn={form.field('startsOn')} endsOn={form.field('endsOn')} />
    </Form>
  );
}
