import { ActivityRows } from '@/features/activities/activity-rows';
import { CertificateRows } from '@/features/certificates/certificate-rows';
import { CourseDetail } from '@/features/courses/course-detail';
import { QuestionRows } from '@/features/questions/question-rows';

/** Where the features above `courses` add their tabs and panels. */
export function CourseScreen() {
  return (
    <CourseDetail
      tabs={[
        { value: 'activities', label: 'Activities', show: ({ id }) => <ActivityRows courseId={id} /> },
        { value: 'questions', label: 'Q&A', show: (course) => <QuestionRows course={course} /> },
      ]}
      panels={({ id, enrolment }) => enrolment?.completedAt && <CertificateRows sourceId={id} />}
    />
  );
}
