export { ScannerScreen as default } from '@/features/cards/scanner-screen';
