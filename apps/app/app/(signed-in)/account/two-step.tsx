export { TwoStepScreen as default } from '@/features/accounts/two-step/two-step-screen';
