export { SubmissionScreen as default } from '@/features/activities/faculty/submission-screen';
