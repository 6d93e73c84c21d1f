import type { Branch } from '@ferreteria/contract';
import { useBranchesQuery } from '@/api/branches';
import { useAppSelector } from '@/state/hooks';

/** The branch that the customer chose, while the store still has it. */
export function useMyBranch(): Branch | undefined {
  const id = useAppSelector((state) => state.preferences.myBranchId);
  const { data } = useBranchesQuery(undefined, { refetchOnMountOrArgChange: false });
  return data?.find((branch) => branch.id === id);
}
