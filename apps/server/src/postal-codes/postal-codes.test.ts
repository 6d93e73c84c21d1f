import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

const file = (...rows) =>
  Buffer.from(
    [
      'Aviso legal, para uso particular.',
      'd_codigo|d_asenta|d_tipo_asenta|D_mnpio|d_estado|d_ciudad|d_CP',
      ...rows,
      '',
    ].join('\r\n'),
    'latin1',
  );

test("a postal code gives its town and state, and its colonias once the postal service's file is loaded", async () => {
  const store = await openStore();
  const manager = await store.staff('manager');
  const lookUp = (code) => store.guest.call(api.getPostalCode, { params: { code } });
  expect(await lookUp('27000')).toEqual({ town: 'Torreón', state: 'Coahuila', neighborhoods: [] });
  expect(await lookUp('01990')).toEqual({ town: null, state: 'Ciudad de México', neighborhoods: [] });

  const first = file(
    '01990|Peña Alta|Colonia|Villa Ñandú|Ciudad de México||01001',
    '1990|Álamos|Colonia|Villa Ñandú|Ciudad de México||01001',
    'x|Rota|Colonia|A|B||1',
  );
  expect(await manager.call(adminApi.loadPostalCodes, { bytes: first })).toEqual({
    codes: 1,
    neighborhoods: 2,
    badRows: 1,
  });
  const second = zipSync({
    'CPdescarga.txt': file('27000|El Yunque|Barrio|Torreón|Coahuila de Zaragoza||27001'),
  });
  await manager.call(adminApi.loadPostalCodes, { bytes: second });

  expect(await lookUp('01990')).toEqual({
    town: 'Villa Ñandú',
    state: 'Ciudad de México',
    neighborhoods: ['Álamos', 'Peña Alta'],
  });
  expect(await lookUp('27000')).toEqual({ town: 'Torreón', state: 'Coahuila', neighborhoods: ['El Yunque'] });
  expect((await lookUp('01001')).neighborhoods).toEqual([]);
  expect(await manager.call(adminApi.countPostalCodes)).toEqual({ codes: 2 });
  expect(
    (await manager.send(adminApi.loadPostalCodes, { bytes: 'sku,precio\nA,1' })).body.error.details.reason,
  ).toBe('not_postal');
});
