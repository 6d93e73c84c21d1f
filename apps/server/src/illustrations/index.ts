export { illustrationFor } from './choose';
export { drawIllustration } from './draw';

export const defaultIllustration = 'tools';
