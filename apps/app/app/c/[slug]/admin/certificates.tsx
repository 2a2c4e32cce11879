export { RegisterScreen as default } from '@/features/certificates/register-screen';
