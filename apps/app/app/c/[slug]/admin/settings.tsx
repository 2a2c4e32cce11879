export { SettingsScreen as default } from '@/features/setup/settings-screen';
