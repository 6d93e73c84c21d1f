import { useEffect } from 'react';
import { openOrder } from '@/features/orders/open-order';
import { listenToPush, registerPush } from './push';

/** For as long as one customer is signed in. */
export function usePush(wanted: boolean) {
  useEffect(
    () =>
      listenToPush((url) => {
        const id = /^\/orders\/([\w-]+)$/.exec(String(url))?.[1];
        if (id) openOrder(id);
      }),
    [],
  );
  useEffect(() => {
    if (wanted) void registerPush({ ask: false });
  }, [wanted]);
}
