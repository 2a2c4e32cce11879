export { RequirementsScreen as default } from '@/features/credits/office/requirements-screen';
