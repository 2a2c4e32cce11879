export { SpacesScreen as default } from '@/features/feed/spaces-screen';
