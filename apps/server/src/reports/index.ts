import { once } from 'node:events';
import { adminApi } from '@ferreteria/contract/admin';
import type { Catalog } from '../catalog';
import { type Http, type Platform, startWorker } from '../platform';
import { readMonth } from './month';
import { readOverview } from './overview';

export function registerReports({ route }: Http, deps: Platform & { catalog: Catalog }) {
  route(adminApi.getOverview, ({ query }) => readOverview(deps, query.days));

  route(adminApi.downloadMonth, async ({ params: { month }, query: { language } }) => {
    const workerData = await readMonth(deps.db, month, language);
    const [bytes] = await once(startWorker(import.meta.url, 'workbook', { workerData }), 'message');
    return {
      contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      filename: `${language === 'es' ? 'ventas' : 'sales'}-${month}.xlsx`,
      bytes: Buffer.from(bytes),
    };
  });
}
