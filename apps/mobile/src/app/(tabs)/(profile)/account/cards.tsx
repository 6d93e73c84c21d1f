export { CardsScreen as default } from '@/features/account/saved-screens';
