export { ChaptersScreen as default } from '@/features/members/set-up/chapters-screen';
