export { RecordsScreen as default } from '@/features/analytics/records-screen';
