import type { Branch } from '@ferreteria/contract';
import { distanceKm } from '@ferreteria/domain';
import { useMemo } from 'react';
import { useBranchesQuery } from '@/api/branches';
import { useAppSelector } from '@/state/hooks';

export type PlacedBranch = Branch & { km?: number };

/** Nearest first where the position is known; otherwise as the server lists them, by town and name. */
export function useSortedBranches() {
  const query = useBranchesQuery();
  const whereabouts = useAppSelector((state) => state.visit.whereabouts);
  const { position } = whereabouts;
  const branches = useMemo((): PlacedBranch[] => {
    const all = query.data ?? [];
    return position
      ? all.map((branch) => ({ ...branch, km: distanceKm(position, branch) })).sort((a, b) => a.km - b.km)
      : all;
  }, [query.data, position]);
  return { query, branches, whereabouts };
}

export function distanceText(km: number): string {
  if (km < 0.995) return `${Math.round(km * 100) * 10} m`;
  return `${km.toFixed(km < 100 ? 1 : 0)} km`;
}
