export { PasteScreen as default } from '@/features/lists/paste-screen';
