import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { Loaded, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { type ProductScope, useBrandsQuery } from './products';

type Props = {
  scope: ProductScope;
  chosen?: string;
  onChoose: (brand?: string) => void;
  onClose: () => void;
};

export function BrandSheet({ scope, chosen, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const brands = useBrandsQuery(scope);
  return (
    <Sheet flush title={t('catalog.brand')} onClose={onClose}>
      <ChoiceRow title={t('catalog.allBrands')} checked={!chosen} onPress={() => onChoose()} />
      <Loaded query={brands} skeleton={<Skeleton rows={2} />}>
        {({ items }) =>
          items.map(({ name, count }) => (
            <ChoiceRow
              key={name}
              title={name}
              trailing={<Text tone="muted">{count}</Text>}
              checked={name === chosen}
              onPress={() => onChoose(name)}
            />
          ))
        }
      </Loaded>
    </Sheet>
  );
}
