export { ClassScreen as default } from '@/features/courses/classes/class-screen';
