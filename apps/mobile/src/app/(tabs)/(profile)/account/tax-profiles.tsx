export { TaxProfilesScreen as default } from '@/features/account/saved-screens';
