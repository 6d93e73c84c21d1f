export const maxLineQty = 999;
export const maxCartLines = 200;

type BranchStock = readonly { branchId: string; qty: number }[];

export function qtyAt(stock: BranchStock, branchId: string): number {
  return stock.find((row) => row.branchId === branchId)?.qty ?? 0;
}

/** The lines that a branch cannot fill for pickup. */
export function missingAt<Line extends { qty: number; stock: BranchStock }>(
  lines: readonly Line[],
  branchId: string,
): Line[] {
  return lines.filter((line) => qtyAt(line.stock, branchId) < line.qty);
}
