export { ReturnScreen as default } from '@/features/accounts/sso/return-screen';
