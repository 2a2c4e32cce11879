export { JoinScreen as default } from '@/features/communities/join-screen';
