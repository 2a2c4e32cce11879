export { ManagerScreen as default } from '@/features/questions/manager-screen';
