export { SearchScreen as default } from '@/features/catalog/search-screen';
