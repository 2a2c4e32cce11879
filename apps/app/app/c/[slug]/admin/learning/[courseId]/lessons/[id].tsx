export { LessonEditorScreen as default } from '@/features/courses/builder/lesson-editor-screen';
