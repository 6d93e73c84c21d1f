export { Root as default } from '@/shell/root';

export const unstable_settings = { anchor: '(tabs)' };
