export { NumbersScreen as default } from '@/features/members/set-up/numbers-screen';
