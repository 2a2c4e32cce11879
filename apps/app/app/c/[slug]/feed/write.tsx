export { ComposerScreen as default } from '@/features/feed/composer-screen';
