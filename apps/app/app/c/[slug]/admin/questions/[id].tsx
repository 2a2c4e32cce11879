export { QuestionScreen as default } from '@/features/questions/question-screen';
