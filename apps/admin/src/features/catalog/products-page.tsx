import { adminApi } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Button, Group, Image, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useApi } from '../../api/hooks';
import { useBranches, useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { SearchFilter, SelectFilter, useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { ListTable, RowLink, Tag } from '../../ui/table';
import { useMay } from '../session/me';
import { useCategoryTree } from './category-tree';
import { PictureUpload } from './picture-upload';
import { useWords } from './words';

const saleStates = ['on', 'off'] as const;

function LastCounts() {
  const t = useWords();
  const times = useTimes();
  const { nameOf } = useBranches();
  const counts = useApi(adminApi.listLastCounts, {}).data?.items ?? [];
  return `${t('lastCount')}: ${counts.map(({ branchId, countedAt }) => `${nameOf(branchId)} ${countedAt ? times.ago(countedAt) : t('never')}`).join(' · ')}`;
}

export default function ProductsPage() {
  const t = useWords();
  const general = useGeneralWords();
  const filters = useFilters();
  const { options } = useCategoryTree();
  const sale = saleStates.find((state) => state === filters.get('sale'));
  const query = useApi(adminApi.listAllProducts, {
    query: { q: filters.get('q'), category: filters.get('category'), sale, page: filters.page() },
  });
  return (
    <Page
      title={t('products')}
      actions={
        useMay('catalog.write') && (
          <>
            <PictureUpload />
            <Button component={Link} to="/products/new">
              {t('newProduct')}
            </Button>
          </>
        )
      }
    >
      <Text size="xs" c="dimmed">
        <LastCounts />
      </Text>
      <Group>
        <SearchFilter label={t('search')} />
        <SelectFilter name="category" label={t('allCategories')} options={options} />
        <SelectFilter
          name="sale"
          label={t('anySale')}
          options={saleStates.map((value) => ({ value, label: t(value) }))}
        />
      </Group>
      <ListTable
        query={query}
        empty={t('noProducts')}
        keyOf={(product) => product.id}
        columns={[
          [
            general('product'),
            (product) => (
              <Group gap="xs" wrap="nowrap">
                <Image src={product.imageUrl} alt="" w={32} h={32} radius="sm" loading="lazy" />
                <RowLink to={`/products/${product.id}`}>{product.name}</RowLink>
                {!product.active && <Tag tone="neutral">{t('off')}</Tag>}
              </Group>
            ),
          ],
          ['SKU', (product) => product.sku],
          [t('brand'), (product) => product.brand],
          [t('category'), (product) => product.categoryName],
          [t('price'), (product) => formatPesos(product.priceCents), 'right'],
          [t('available'), (product) => product.availableQty, 'right'],
        ]}
      />
    </Page>
  );
}
