import { applications } from '@rollbook/contract/applications';
import {
  FIELD_KINDS,
  FieldDefinitionEditor,
  newField,
  newKey,
} from '@/features/members/field-definition-editor';
import { useForm, useRead, useWrite } from '@/platform/api';
import {
  Card,
  dotted,
  Field,
  Form,
  labelledOptions,
  QueryView,
  RadioGroup,
  Section,
  SheetButton,
  Skeleton,
  Switch,
  Text,
} from '@/ui';
import { VacancyWarning } from '../vacancy-warning';
import { ListEditor, type Design } from './list-editor';

const APPROVERS = {
  staff: { label: 'Staff', hint: 'Any owner, or anyone with the membership duty.' },
  faculty: { label: 'Faculty', hint: 'Any member of the faculty.' },
};

const need = ({ required }: { required: boolean }) => (required ? 'Required' : 'Optional');

export function FormDesigner({ categoryId }: { categoryId: string }) {
  const forms = useRead(applications.forms, {});
  const { run: save } = useWrite(applications.saveForm);
  return (
    <QueryView
      query={{ ...forms, data: forms.data?.items.find((item) => item.categoryId === categoryId) }}
      skeleton={<Skeleton blocks={[72, 200]} />}
    >
      {(design) => (
        <>
          <Card paddingY={8}>
            <Switch
              label="Open to applications"
              hint="Those already submitted keep the form and the steps they had."
              value={design.open}
              onChange={(open) => save({ categoryId, open })}
            />
          </Card>
          <Questions design={design} />
          <Documents design={design} />
          <Declaration design={design} />
          <Steps design={design} />
        </>
      )}
    </QueryView>
  );
}

function Questions({ design }: { design: Design }) {
  return (
    <ListEditor
      design={design}
      part="questions"
      title="Questions"
      noun="question"
      empty="Applicants give only their name, phone and address."
      blank={newField}
      describe={(question) => ({
        title: question.label,
        subtitle: dotted(FIELD_KINDS[question.kind].label, need(question)),
      })}
      fields={(form, at) => (
        <FieldDefinitionEditor
          noun="Question"
          parts={{
            label: form.field(`questions.${at}.label`),
            kind: form.field(`questions.${at}.kind`),
            options: form.field(`questions.${at}.options`),
            hint: form.field(`questions.${at}.hint`),
            required: form.field(`questions.${at}.required`),
          }}
        />
      )}
    />
  );
}

function Documents({ design }: { design: Design }) {
  return (
    <ListEditor
      design={design}
      part="documents"
      title="Documents"
      noun="document"
      empty="Applicants upload nothing."
      blank={() => ({ id: newKey(), label: '', hint: '', required: true })}
      describe={(slot) => ({ title: slot.label, subtitle: need(slot) })}
      fields={(form, at) => (
        <>
          <Field label="Document" autoFocus {...form.field(`documents.${at}.label`)} />
          <Field label="Help text" optional {...form.field(`documents.${at}.hint`)} />
          <Switch label="Required" {...form.field(`documents.${at}.required`)} />
        </>
      )}
    />
  );
}

function Steps({ design }: { design: Design }) {
  return (
    <ListEditor
      design={design}
      part="steps"
      title="Approval steps"
      noun="step"
      blank={() => ({ name: '', approverRole: 'staff' as const })}
      describe={({ name, approverRole }, at) => ({
        title: name,
        subtitle: `Step ${at + 1}, decided by ${approverRole}`,
      })}
      fields={(form, at) => (
        <>
          <Field
            label="Name"
            hint="Applicants see it on their timeline."
            autoFocus
            {...form.field(`steps.${at}.name`)}
          />
          <RadioGroup
            label="Decided by"
            options={labelledOptions(APPROVERS)}
            {...form.field(`steps.${at}.approverRole`)}
          />
        </>
      )}
    >
      <VacancyWarning steps={design.steps} />
    </ListEditor>
  );
}

function Declaration({ design }: { design: Design }) {
  return (
    <Section
      title="Declaration"
      action={
        <SheetButton kind="quiet" label="Reword" title="Reword the declaration">
          {(close) => <DeclarationForm design={design} close={close} />}
        </SheetButton>
      }
    >
      <Card>
        <Text>{design.declaration}</Text>
      </Card>
    </Section>
  );
}

function DeclarationForm({
  design: { categoryId, declaration },
  close,
}: {
  design: Design;
  close: () => void;
}) {
  const form = useForm(applications.saveForm, { initial: { categoryId, declaration }, onDone: close });
  return (
    <Form form={form} submitLabel="Save">
      <Field
        label="Declaration"
        kind="multiline"
        autoFocus
        hint="Applicants agree to this before they submit."
        {...form.field('declaration')}
      />
    </Form>
  );
}
