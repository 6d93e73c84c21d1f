import type { Branch } from '@ferreteria/contract';
import { useBranchesQuery } from '@/api/branches';
import { quietly } from '@/api/caches';
import { useAppSelector } from '@/state/hooks';

/** The branch that the customer chose, while the store still has it. */
export function useMyBranch(): Branch | undefined {
  const id = useAppSelector((state) => state.preferences.myBranchId);
  const { data } = useBranchesQuery(undefined, { ...quietly, selectFromResult: ({ data }) => ({ data }) });
  return data?.find((branch) => branch.id === id);
}
