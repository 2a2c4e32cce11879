export { CourseScreen as default } from '@/features/home/course-screen';
