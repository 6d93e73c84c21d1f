export { CategoryScreen as default } from '@/features/catalog/category-screen';
