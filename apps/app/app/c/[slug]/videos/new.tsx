export { NewVideoScreen as default } from '@/features/videos/new-video-screen';
