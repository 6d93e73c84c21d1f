import { useCallback, useEffect, useState } from 'react';
import { useStoreInfoQuery } from '@/api/store-info';
import { useAddressesQuery } from '@/features/account/addresses';
import { useCardsQuery } from '@/features/account/cards';
import { useTaxProfilesQuery } from '@/features/account/tax-profiles';
import { useSortedBranches } from '@/features/branches/sorted-branches';
import { checkCart } from '@/features/cart/check-cart';
import { selectBuyableLines } from '@/state/cart';
import { useAppDispatch, useAppSelector, useOnline } from '@/state/hooks';
import type { Query } from '@/ui/states';
import type { Facts } from './plan';

/** Everything that checkout decides from, as one query. The cart's stock must have been checked just now. */
export function useFacts(): Query<Facts> {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const lines = useAppSelector(selectBuyableLines);
  const myBranchId = useAppSelector((state) => state.preferences.myBranchId);
  const { query: branchesQuery, branches } = useSortedBranches();
  const store = useStoreInfoQuery();
  const [addresses, cards, taxProfiles] = [useAddressesQuery(), useCardsQuery(), useTaxProfilesQuery()];
  const queries = [branchesQuery, store, addresses, cards, taxProfiles];

  const [cart, setCart] = useState<{ checked?: true; error?: unknown }>({});
  const check = useCallback(
    () =>
      dispatch(checkCart()).then(
        () => setCart({ checked: true }),
        (error: unknown) => setCart((before) => ({ ...before, error })),
      ),
    [dispatch],
  );
  useEffect(() => {
    if (online) void check();
  }, [check, online]);

  const currentData =
    cart.checked && branchesQuery.data && store.data && addresses.data && cards.data && taxProfiles.data
      ? {
          store: store.data,
          lines,
          branches,
          myBranchId,
          addresses: addresses.data.items,
          cards: cards.data.items,
          taxProfiles: taxProfiles.data.items,
        }
      : undefined;
  return {
    currentData,
    error: online ? (cart.error ?? queries.find(({ error }) => error)?.error) : { kind: 'offline' },
    isFetching: online && queries.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all([check(), ...queries.map((query) => query.refetch())]),
  };
}
