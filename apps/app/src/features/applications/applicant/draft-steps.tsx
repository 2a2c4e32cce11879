import {
  applications,
  FORM_STEP,
  type Application,
  type OwnApplication,
} from '@rollbook/contract/applications';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useForm, useWrite } from '@/platform/api';
import { useIsOnline } from '@/platform/connection';
import { Card, Checkbox, Column, EmptyState, Form, RadioGroup, Stepper, Text } from '@/ui';
import { Answers } from '../application-parts';
import { DocumentPickers, useAfterUploads } from './document-pickers';
import { DetailsForm, Questions } from './forms';
import { useOffers } from '../use-offers';
import { useAutosave } from './use-autosave';

const STEP_NAMES = ['Personal details', 'Category', 'Documents', 'Declaration'];

/** The server keeps the draft and the step it is at, so any device resumes it. */
export function DraftSteps({ own: { application, details, categories } }: { own: OwnApplication }) {
  const step = application?.formStep ?? FORM_STEP.details;
  if (categories.length === 0) {
    return (
      <EmptyState
        icon={DoorClosed}
        title="Applications are closed"
        text="Come back later, or contact the office."
      />
    );
  }
  return (
    <>
      <Stepper steps={STEP_NAMES} current={step} />
      <Column gap={16}>
        <Text variant="heading" level={2}>
          {STEP_NAMES[step - 1]}
        </Text>
        {step === FORM_STEP.details && <DetailsForm details={details} submitLabel="Continue" />}
        {application && step === FORM_STEP.category && (
          <CategoryStep draft={application} categories={categories} />
        )}
        {application && step === FORM_STEP.documents && <DocumentsStep draft={application} />}
        {application && step === FORM_STEP.declaration && (
          <DeclarationStep key={application.declaration} draft={application} />
        )}
      </Column>
    </>
  );
}

function useBackButton({ formStep }: Application) {
  const { run, ...state } = useWrite(applications.turnTo);
  return { label: 'Previous step', ...state, onPress: () => run({ formStep: formStep - 1 }) };
}

function CategoryStep({
  draft,
  categories,
}: {
  draft: Application;
  categories: OwnApplication['categories'];
}) {
  const form = useForm(applications.saveAnswers, {
    initial: {
      categoryId: categories.length === 1 ? categories[0]?.id : draft.category?.id,
      answers: draft.answers,
    },
    keepDraft: !useIsOnline(),
  });
  const isSaved = useAutosave(form.values);
  const { costs } = useOffers();
  const chosen = categories.find(({ id }) => id === form.values.categoryId);
  return (
    <Form form={form} submitLabel="Continue" secondary={useBackButton(draft)}>
      <RadioGroup
        label="I am applying as"
        options={categories.map(({ id, name, description }) => ({
          value: id,
          label: name,
          hint: [description, costs.get(id)].filter(Boolean).join('\n'),
        }))}
        {...form.field('categoryId')}
      />
      <Questions questions={chosen?.questions ?? []} form={form} />
      <Text variant="small" color="muted">
        {isSaved ? 'Your draft is saved. You can leave and come back.' : 'Saving your draft…'}
      </Text>
    </Form>
  );
}

function DocumentsStep({ draft }: { draft: Application }) {
  const form = useAfterUploads(
    useForm(applications.turnTo, { initial: { formStep: FORM_STEP.declaration } }),
  );
  return (
    <Form form={form} submitLabel="Continue" secondary={useBackButton(draft)}>
      {draft.documents.length > 0 ? (
        <DocumentPickers documents={draft.documents} />
      ) : (
        <Text color="muted">This category needs no documents.</Text>
      )}
    </Form>
  );
}

function DeclarationStep({ draft }: { draft: Application }) {
  const form = useForm(applications.submit, {
    initial: { declaration: draft.declaration, agreed: false },
    keepDraft: false,
  });
  return (
    <Form form={form} submitLabel="Submit application" secondary={useBackButton(draft)}>
      <Text color="muted">Check your answers, and read the declaration.</Text>
      <Answers application={draft} />
      <Card gap={8}>
        <Text selectable>{draft.declaration}</Text>
        <Checkbox label="I make this declaration" {...form.field('agreed')} />
      </Card>
    </Form>
  );
}
