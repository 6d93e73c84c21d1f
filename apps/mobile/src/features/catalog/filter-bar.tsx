import { formatPesos } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyBranch } from '@/features/branches/my-branch';
import { Chip, ChipStrip } from '@/ui/chip';
import { ChoiceRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { BrandSheet } from './brand-sheet';
import { type PriceRange, PriceSheet } from './price-sheet';
import type { ProductQuery, ProductScope } from './products';

export type Filters = Pick<ProductQuery, 'sort' | 'brand'> & PriceRange & { inStock?: true };

export const isNarrowed = ({ sort: _, ...filters }: Filters) =>
  Object.values(filters).some((value) => value !== undefined);

const sorts = [
  { sort: undefined, name: 'match' },
  { sort: 'price', name: 'cheapest' },
  { sort: '-price', name: 'dearest' },
  { sort: 'name', name: 'name' },
] as const;

type Props = { scope: ProductScope; filters: Filters; onChange: (filters: Filters) => void };

export function FilterBar({ scope, filters, onChange }: Props) {
  const { t } = useTranslation();
  const myBranch = useMyBranch();
  const [open, setOpen] = useState<'sort' | 'brand' | 'price'>();
  const close = () => setOpen(undefined);
  const change = (changes: Filters) => {
    close();
    onChange({ ...filters, ...changes });
  };

  // Only a search has a best match; a category starts in order of name.
  const offeredSorts = scope.q ? sorts : sorts.slice(1);
  const currentSort = filters.sort ?? (scope.q ? undefined : 'name');
  const sortName = sorts.find(({ sort }) => sort && sort === filters.sort)?.name;
  const [from, to] = [filters.minPriceCents, filters.maxPriceCents].map((cents) =>
    cents === undefined ? '' : formatPesos(cents).replace(/\.00$/, ''),
  );
  const openEnded = from ? t('catalog.priceFrom', { from }) : to && t('catalog.priceUpTo', { to });
  const price = from && to ? `${from} – ${to}` : openEnded;

  return (
    <>
      <ChipStrip>
        <Chip
          icon="sort"
          label={sortName ? t(`catalog.sorts.${sortName}`) : t('catalog.sort')}
          selected={Boolean(sortName)}
          onPress={() => setOpen('sort')}
        />
        <Chip
          role="checkbox"
          label={myBranch ? t('catalog.stock.here', { branch: myBranch.name }) : t('catalog.stock.plenty')}
          selected={filters.inStock}
          onPress={() => change({ inStock: filters.inStock ? undefined : true })}
        />
        <Chip
          trailingIcon="chevron-down"
          label={filters.brand ?? t('catalog.brand')}
          selected={Boolean(filters.brand)}
          onPress={() => setOpen('brand')}
        />
        <Chip
          trailingIcon="chevron-down"
          label={price || t('catalog.price')}
          selected={Boolean(price)}
          onPress={() => setOpen('price')}
        />
      </ChipStrip>
      {open === 'sort' && (
        <Sheet flush title={t('catalog.sort')} onClose={close}>
          {offeredSorts.map(({ sort, name }) => (
            <ChoiceRow
              key={name}
              title={t(`catalog.sorts.${name}`)}
              checked={sort === currentSort}
              onPress={() => change({ sort })}
            />
          ))}
        </Sheet>
      )}
      {open === 'brand' && (
        <BrandSheet
          scope={scope}
          chosen={filters.brand}
          onChoose={(brand) => change({ brand })}
          onClose={close}
        />
      )}
      {open === 'price' && <PriceSheet range={filters} onChoose={change} onClose={close} />}
    </>
  );
}
