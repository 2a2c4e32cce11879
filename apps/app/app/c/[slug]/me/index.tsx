export { MyPageScreen as default } from '@/features/home/my-page-screen';
