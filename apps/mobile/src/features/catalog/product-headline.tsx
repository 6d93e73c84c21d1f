import type { ProductItem } from '@ferreteria/contract';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { UnitPrice } from './product-summary';

/** A product's name, brand and price on its page. `children` go under the price. */
export function ProductHeadline({ product, children }: { product: ProductItem; children?: ReactNode }) {
  return (
    <>
      <Column gap="xs">
        <Heading level={1} selectable testID="product-name">
          {product.name}
        </Heading>
        <Text tone="muted" selectable>
          {[product.brand, `SKU ${product.sku}`].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Column gap="sm">
        <UnitPrice large product={product} />
        {children}
      </Column>
    </>
  );
}
