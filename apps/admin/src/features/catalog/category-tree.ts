import { adminApi } from '@ferreteria/contract/admin';
import { useApi } from '../../api/hooks';

/** Each top category followed by its subcategories. */
export function useCategoryTree() {
  const query = useApi(adminApi.listAllCategories, {});
  const all = query.data?.items ?? [];
  const tree = all
    .filter(({ parentId }) => !parentId)
    .flatMap((top) => [
      { ...top, path: top.name },
      ...all
        .filter(({ parentId }) => parentId === top.id)
        .map((child) => ({ ...child, path: `${top.name} › ${child.name}` })),
    ]);
  return { query, tree, options: tree.map(({ id, path }) => ({ value: id, label: path })) };
}
