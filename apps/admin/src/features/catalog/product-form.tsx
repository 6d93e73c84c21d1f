import { type AdminProduct, adminApi } from '@ferreteria/contract/admin';
import { Checkbox, NativeSelect, Select, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useNavigate } from 'react-router';
import { call } from '../../api/client';
import { useGeneralWords } from '../../i18n/general';
import { Form } from '../../ui/form';
import { PesosInput, WholeInput } from '../../ui/inputs';
import { useCategoryTree } from './category-tree';
import { useWords } from './words';

const blank = {
  version: 0,
  sku: '',
  name: '',
  brand: '',
  description: '',
  categoryId: '',
  unit: 'Pieza',
  priceCents: null,
  weightGrams: null,
  volumeCm3: null,
  installments: null,
  noParcel: null,
  active: true,
};

export function ProductForm({ product }: { product?: AdminProduct }) {
  const t = useWords();
  const general = useGeneralWords();
  const navigate = useNavigate();
  const { options } = useCategoryTree();
  const flagChoices = [
    { value: 'null', label: t('inherit') },
    { value: 'true', label: t('yes') },
    { value: 'false', label: t('no') },
  ];
  const initial = {
    ...blank,
    ...product,
    code: product?.code ?? '',
    barcode: product?.barcode ?? '',
    satKey: product?.satKey ?? '',
    satUnit: product?.satUnit ?? '',
  };
  return (
    <Form
      schema={adminApi.updateProduct.body}
      initial={initial}
      submit={(body) =>
        product
          ? call(adminApi.updateProduct, { params: { id: product.id }, body })
          : call(adminApi.createProduct, { body }).then(({ id }) =>
              navigate(`/products/${id}`, { replace: true }),
            )
      }
    >
      {(form) => (
        <>
          <TextInput label={general('name')} {...form.getInputProps('name')} />
          <SimpleGrid cols={{ base: 2, sm: 4 }}>
            <TextInput label="SKU" {...form.getInputProps('sku')} />
            <PesosInput label={t('price')} {...form.getInputProps('priceCents')} />
            <TextInput label={t('unit')} {...form.getInputProps('unit')} />
            <TextInput label={t('brand')} {...form.getInputProps('brand')} />
          </SimpleGrid>
          <Select
            label={t('category')}
            data={options}
            searchable
            allowDeselect={false}
            {...form.getInputProps('categoryId')}
          />
          <Textarea label={t('description')} autosize minRows={2} {...form.getInputProps('description')} />
          <SimpleGrid cols={{ base: 2, sm: 4 }}>
            {(['code', 'barcode', 'satKey', 'satUnit'] as const).map((field) => (
              <TextInput key={field} label={t(field)} {...form.getInputProps(field)} />
            ))}
            <WholeInput
              label={t('weight')}
              placeholder={t('weightHint')}
              {...form.getInputProps('weightGrams')}
            />
            <WholeInput
              label={t('volume')}
              placeholder={t('volumeHint')}
              {...form.getInputProps('volumeCm3')}
            />
            {(['installments', 'noParcel'] as const).map((field) => (
              <NativeSelect
                key={field}
                label={t(field)}
                data={flagChoices}
                value={String(form.values[field])}
                onChange={(event) => form.setFieldValue(field, JSON.parse(event.target.value))}
              />
            ))}
          </SimpleGrid>
          <Checkbox label={t('on')} {...form.getInputProps('active', { type: 'checkbox' })} />
        </>
      )}
    </Form>
  );
}
