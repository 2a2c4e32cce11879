export { PersonScreen as default } from '@/features/home/person-screen';
