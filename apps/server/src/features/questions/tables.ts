import type { QuestionStatus } from '@rollbook/contract/questions';
import type { Attachment } from '#features/files';
import type { CommunityRow, Json } from '#platform';

interface Said extends CommunityRow {
  id: string;
  authorId: string;
  text: string;
  files: Json<Attachment[]>;
  edited: boolean;
  createdAt: string;
}

declare module '#platform' {
  interface Tables {
    questions: Said & {
      courseId: string;
      status: QuestionStatus;
      pinned: boolean;
      /** Sorts a course's list: whether it is pinned, and then its id. */
      place: string;
      answerCount: number;
    };
    answers: Said & { questionId: string; isFaculty: boolean };
    questionFollowers: CommunityRow & { questionId: string; membershipId: string };
  }
}
