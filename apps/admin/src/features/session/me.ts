import type { Output } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { may, type Permission } from '@ferreteria/domain';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { call, problemOf } from '../../api/client';
import { meKey } from '../../api/hooks';

export const MeContext = createContext<Output<typeof adminApi.getMe>>({
  id: '',
  name: '',
  role: 'clerk',
  branchId: null,
});

export const useMe = () => use(MeContext);

/** Only hides what the server would refuse. */
export const useMay = (permission: Permission) => may(useMe().role, permission);

/** Null when nobody is signed in. */
export function useSession() {
  return useQuery({
    queryKey: meKey,
    queryFn: () =>
      call(adminApi.getMe, {}).catch((error: unknown) =>
        problemOf(error).code === 'unauthorized' ? null : Promise.reject(error),
      ),
  });
}
