import type {
  ApplicationForm,
  ApplicationStatus,
  ApproverRole,
  LogEntry,
} from '@rollbook/contract/applications';
import type { FieldValues } from '@rollbook/contract/fields';
import type { Selectable } from 'kysely';
import type { CommunityRow, Json, Tables } from '#platform';

export type ApplicationRow = Selectable<Tables['applications']>;

/** The part of a form that the applicant fills in. */
export type Asked = Pick<ApplicationForm, 'questions' | 'documents' | 'declaration'>;

declare module '#platform' {
  interface Tables {
    applicationForms: CommunityRow & { categoryId: string; form: Json<ApplicationForm> };
    applications: CommunityRow & {
      id: string;
      membershipId: string;
      categoryId: string | null;
      status: ApplicationStatus;
      formStep: number;
      currentStep: number | null;
      /** These two follow from the status and the steps, and are kept here to filter by. */
      waitingFor: ApproverRole | null;
      reachedFaculty: boolean;
      createdAt: string;
      /** Its place in the queue: when it was first submitted or, for a draft, begun. */
      queuedAt: string;
      decidedAt: string | null;
      /** Both as they were on submission. A draft follows its category's form. */
      steps: Json<ApplicationForm['steps']>;
      form: Json<Asked | null>;
      answers: Json<FieldValues>;
    };
    applicationDocuments: CommunityRow & { applicationId: string; slotId: string; fileId: string };
    applicationLog: CommunityRow &
      Omit<LogEntry, 'by'> & { id: string; applicationId: string; actorId: string };
  }
}
