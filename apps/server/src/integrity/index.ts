import type { PaymentGateway } from '../payments';
import { type Db, readSnapshot } from '../platform';
import { gatewayProblems } from './gateway';
import { moneyProblems } from './money';
import { stockProblems } from './stock';

/** Everything that does not add up, in words. It holds while the shop sells, so any problem is a real one. */
export async function checkIntegrity({
  db,
  gateway,
}: {
  db: Db;
  gateway: PaymentGateway | null;
}): Promise<string[]> {
  const inBooks = await readSnapshot(db, async (tx) => [
    ...(await stockProblems(tx)),
    ...(await moneyProblems(tx)),
  ]);
  return [...inBooks, ...(await gatewayProblems(db, gateway))];
}
