import type { ProductItem } from '@ferreteria/contract';

// A phone's stack slides the page in, which a glimpse under it would only muddle. See the web twin.
export const openAfterGlimpse = (_product: ProductItem, open: () => void) => open();

export const ProductGlimpse = () => null;
