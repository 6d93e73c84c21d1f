export { AddressesScreen as default } from '@/features/account/saved-screens';
