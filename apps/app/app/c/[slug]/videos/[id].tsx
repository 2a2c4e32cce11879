export { VideoScreen as default } from '@/features/videos/video-screen';
