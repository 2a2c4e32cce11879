export { StartScreen as default } from '@/features/home/start-screen';
