export { AddPersonScreen as default } from '@/features/members/record/add-person-screen';
