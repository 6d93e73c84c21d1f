import { type AdminCategory, adminApi } from '@ferreteria/contract/admin';
import { Checkbox, Group, Image, Paper, Select, Text, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useGeneralWords } from '../../i18n/general';
import { ConfirmButton } from '../../ui/confirm';
import { FormButton, mainButton, rowButton } from '../../ui/form';
import { WholeInput } from '../../ui/inputs';
import { Loaded, Page } from '../../ui/page';
import { RowLink, RowsTable } from '../../ui/table';
import { useCategoryTree } from './category-tree';
import { useWords } from './words';

function CategoryForm({ category, tree }: { category?: AdminCategory; tree: readonly AdminCategory[] }) {
  const t = useWords();
  const general = useGeneralWords();
  return (
    <FormButton
      label={category ? general('edit') : t('newCategory')}
      title={category?.name}
      button={category ? rowButton : mainButton}
      schema={adminApi.updateCategory.body}
      initial={{
        name: '',
        parentId: null,
        sort: 100,
        installments: true,
        noParcel: false,
        version: 0,
        ...category,
      }}
      submit={(body) =>
        category
          ? call(adminApi.updateCategory, { params: { id: category.id }, body })
          : call(adminApi.createCategory, { body })
      }
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={general('name')} {...form.getInputProps('name')} />
          <Select
            label={t('parent')}
            searchable
            clearable
            data={tree
              .filter(({ id, parentId }) => !parentId && id !== category?.id)
              .map(({ id, name }) => ({ value: id, label: name }))}
            {...form.getInputProps('parentId')}
          />
          <WholeInput label={t('sort')} {...form.getInputProps('sort')} />
          <Checkbox label={t('installments')} {...form.getInputProps('installments', { type: 'checkbox' })} />
          <Checkbox label={t('noParcel')} {...form.getInputProps('noParcel', { type: 'checkbox' })} />
        </>
      )}
    </FormButton>
  );
}

export default function CategoriesPage() {
  const t = useWords();
  const general = useGeneralWords();
  const { query, tree } = useCategoryTree();
  return (
    <Page title={t('categories')} actions={<CategoryForm tree={tree} />}>
      <Loaded query={query}>
        {() => (
          <Paper withBorder>
            <RowsTable
              rows={tree}
              keyOf={(category) => category.id}
              columns={[
                [
                  general('name'),
                  ({ name, iconUrl, parentId }) => (
                    <Group gap="xs" wrap="nowrap" pl={parentId ? 'xl' : 0}>
                      <Image src={iconUrl} alt="" w={28} h={28} radius="sm" loading="lazy" />
                      <Text size="sm" fw={parentId ? 400 : 700}>
                        {name}
                      </Text>
                    </Group>
                  ),
                ],
                [
                  t('products'),
                  ({ id, productCount }) => <RowLink to={`/products?category=${id}`}>{productCount}</RowLink>,
                  'right',
                ],
                [t('installments'), ({ installments }) => t(installments ? 'yes' : 'no')],
                [t('noParcel'), ({ noParcel }) => noParcel && t('yes')],
                [
                  general('actions'),
                  (category) => (
                    <Group gap={4} justify="flex-end" wrap="nowrap">
                      {category.productCount === 0 && (
                        <ConfirmButton
                          label={general('remove')}
                          question={t('removeCategory', { name: category.name })}
                          act={() => call(adminApi.deleteCategory, { params: { id: category.id } })}
                        />
                      )}
                      <CategoryForm category={category} tree={tree} />
                    </Group>
                  ),
                  'right',
                ],
              ]}
            />
          </Paper>
        )}
      </Loaded>
    </Page>
  );
}
