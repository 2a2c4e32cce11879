export { FieldsScreen as default } from '@/features/members/set-up/fields-screen';
