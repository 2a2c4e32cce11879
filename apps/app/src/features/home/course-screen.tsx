import { CertificateRows } from '@/features/certificates/certificate-rows';
import { CourseDetail } from '@/features/courses/course-detail';

/** Where the features above `courses` add their tabs and panels. */
export function CourseScreen() {
  return (
    <CourseDetail
      panels={({ id, enrolment }) => enrolment?.completedAt && <CertificateRows sourceId={id} />}
    />
  );
}
