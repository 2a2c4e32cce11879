export { ApplicationScreen as default } from '@/features/applications/applicant/application-screen';
