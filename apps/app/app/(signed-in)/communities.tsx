export { PickerScreen as default } from '@/features/home/picker-screen';
