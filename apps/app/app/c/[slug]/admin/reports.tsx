export { ReportsScreen as default } from '@/features/moderation/reports-screen';
