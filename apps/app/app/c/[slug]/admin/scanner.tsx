export { ScannerScreen as default } from '@/features/events/door/scanner-screen';
