export { CourseBuilderScreen as default } from '@/features/home/course-builder-screen';
