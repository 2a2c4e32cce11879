export { AnswerScreen as default } from '@/features/questions/answer-screen';
