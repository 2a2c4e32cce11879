export { PostScreen as default } from '@/features/feed/post-screen';
