export { JoinScreen as default } from '@/features/applications/join-screen';
