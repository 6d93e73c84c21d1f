import { type AdminProduct, adminApi } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Group, Image, Stack } from '@mantine/core';
import { useParams } from 'react-router';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useGeneralWords } from '../../i18n/general';
import { ConfirmButton } from '../../ui/confirm';
import { Loaded, Page, Panel } from '../../ui/page';
import { useMay } from '../session/me';
import { PictureUpload } from './picture-upload';
import { ProductForm } from './product-form';
import { ProductStock } from './product-stock';
import { useWords } from './words';

function Pictures({ product }: { product: AdminProduct }) {
  const t = useWords();
  const general = useGeneralWords();
  const none = product.pictures.length === 0;
  return (
    <Panel title={t('pictures')} hint={none && t('noPictures')} actions={<PictureUpload sku={product.sku} />}>
      <Group>
        {none && <Image src={product.imageUrl} alt="" w={96} h={96} radius="md" />}
        {product.pictures.map(({ id: pictureId, url }) => (
          <Stack key={pictureId} gap={4}>
            <Image src={url} alt={product.name} w={96} h={96} radius="md" fit="contain" />
            <ConfirmButton
              label={general('remove')}
              question={t('removePicture')}
              act={() => call(adminApi.deletePicture, { params: { id: product.id, pictureId } })}
            />
          </Stack>
        ))}
      </Group>
    </Panel>
  );
}

function ExistingProduct({ id }: { id: string }) {
  const t = useWords();
  const mayWrite = useMay('catalog.write');
  const query = useApi(adminApi.getAdminProduct, { params: { id } });
  return (
    <Loaded query={query}>
      {(product) => (
        <Page title={product.name} hint={`${product.sku} · ${formatPesos(product.priceCents)}`}>
          {mayWrite && query.isFetchedAfterMount && (
            <Panel title={t('details')}>
              <ProductForm product={product} />
            </Panel>
          )}
          {mayWrite && <Pictures product={product} />}
          <ProductStock id={id} />
        </Page>
      )}
    </Loaded>
  );
}

export default function ProductPage() {
  const t = useWords();
  const { id = 'new' } = useParams();
  if (id !== 'new') return <ExistingProduct id={id} />;
  return (
    <Page title={t('newProduct')}>
      <Panel title={t('details')}>
        <ProductForm />
      </Panel>
    </Page>
  );
}
