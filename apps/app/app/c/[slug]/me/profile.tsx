export { EditProfileScreen as default } from '@/features/home/edit-profile-screen';
