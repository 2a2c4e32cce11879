import { applications, type Application, type OwnApplication } from '@rollbook/contract/applications';
import Pencil from 'lucide-react-native/icons/pencil';
import { useForm } from '@/platform/api';
import { Field, Form, Row, Section, SheetButton } from '@/ui';
import { DocumentPickers, useAfterUploads } from './document-pickers';
import { DetailsForm, Questions } from './forms';

/** While a request for information is open, all but the category can be changed. */
export function Reply({
  details,
  application,
}: {
  details: OwnApplication['details'];
  application: Application;
}) {
  const form = useAfterUploads(useForm(applications.reply, { initial: {} }));
  return (
    <Section title="Your reply">
      <Form form={form} submitLabel="Send reply">
        <Field label="Message" kind="multiline" optional {...form.field('note')} />
        <DocumentPickers documents={application.documents} />
        <Row wrap gap={8}>
          <SheetButton icon={Pencil} label="Edit details">
            {(close) => <DetailsForm details={details} submitLabel="Save" onDone={close} />}
          </SheetButton>
          {application.questions.length > 0 && (
            <SheetButton icon={Pencil} label="Edit answers">
              {(close) => <AnswersForm application={application} close={close} />}
            </SheetButton>
          )}
        </Row>
      </Form>
    </Section>
  );
}

function AnswersForm({ application, close }: { application: Application; close: () => void }) {
  const form = useForm(applications.saveAnswers, {
    initial: { categoryId: application.category?.id, answers: application.answers },
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Save">
      <Questions questions={application.questions} form={form} />
    </Form>
  );
}
