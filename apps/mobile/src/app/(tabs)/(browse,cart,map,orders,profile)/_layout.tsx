import { Stack } from 'expo-router';

export const unstable_settings = {
  browse: { anchor: 'index' },
  cart: { anchor: 'cart' },
  map: { anchor: 'branches' },
  orders: { anchor: 'orders/index' },
  profile: { anchor: 'account/index' },
};

export default function TabStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
