export { ServerScreen as default } from '@/features/setup/server-screen';
