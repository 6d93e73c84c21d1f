import { Stack } from 'expo-router';
import { ProductGlimpse } from '@/features/catalog/product-glimpse';

export const unstable_settings = {
  browse: { anchor: 'index' },
  cart: { anchor: 'cart' },
  map: { anchor: 'branches' },
  orders: { anchor: 'orders/index' },
  profile: { anchor: 'account/index' },
};

/** One order is open at a time, so Back from any order is the list. */
const oneOrder = () => 'order';

export default function TabStack({ segment }: { segment: string }) {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        {segment === '(orders)' && <Stack.Screen name="orders/index" />}
        {segment === '(orders)' && <Stack.Screen name="orders/[id]" dangerouslySingular={oneOrder} />}
      </Stack>
      <ProductGlimpse />
    </>
  );
}
