export { ScanScreen as default } from '@/features/catalog/scan-screen';
