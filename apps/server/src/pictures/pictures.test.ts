import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

const plain = (width = 64, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

async function openStudio() {
  const store = await openStore();
  const manager = await store.staff('manager');
  const product = await store.stock({ sku: 'MAR-16', name: 'Martillo' });
  return {
    store,
    manager,
    product,
    upload: (sku, bytes) => manager.send(adminApi.addPicture, { query: { sku }, bytes }),
    shown: () => store.guest.call(api.getProduct, { params: { id: product.id } }),
    download: async (path) => Buffer.from(await (await fetch(store.url + path)).arrayBuffer()),
  };
}

test('a product shows an illustration until it has a photo, and again once the photo is removed', async () => {
  const { store, manager, product, upload, shown } = await openStudio();
  const { imageUrl, imageUrls } = await shown();
  const { headers } = await fetch(store.url + imageUrl);
  expect(imageUrls).toEqual([imageUrl]);
  expect(headers.get('content-type')).toContain('image/svg+xml');
  expect(headers.get('cache-control')).toContain('immutable');

  const [picture] = (await upload('mar-16', await plain().png().toBuffer())).body.pictures;
  expect((await shown()).imageUrl).toBe(picture.url);

  await manager.call(adminApi.deletePicture, { params: { id: product.id, pictureId: picture.id } });
  expect((await shown()).imageUrl).toBe(imageUrl);
});

test("a phone's photo is turned upright, resized and stripped of its metadata", async () => {
  const { upload, shown, download } = await openStudio();
  await upload(
    'MAR-16',
    await plain(2400, 1200)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Alguien' } })
      .jpeg()
      .toBuffer(),
  );

  const { width, height, exif } = await sharp(await download((await shown()).imageUrls[0])).metadata();

  expect({ width, height, exif }).toEqual({ width: 600, height: 1200, exif: undefined });
});

test('a thumbnail stays under 15 KB even for noise with transparency', async () => {
  const { upload, download } = await openStudio();
  const noise = {
    width: 240,
    height: 240,
    channels: 4,
    background: 'black',
    noise: { type: 'gaussian', mean: 128, sigma: 120 },
  };

  const { body } = await upload('MAR-16', await sharp({ create: noise }).png().toBuffer());

  expect((await download(body.imageUrl)).length).toBeLessThan(15_000);
});

test("a numbered file joins its product, unless that name is another product's SKU", async () => {
  const { store, upload, shown } = await openStudio();
  await store.stock({ sku: 'MAR-16-3' });
  const photo = await plain().jpeg().toBuffer();

  const answers = await Promise.all(
    ['MAR-16', 'MAR-16-2', 'MAR-16 (2)', 'MAR-16-3', 'OTRO'].map((name) => upload(name, photo)),
  );

  expect(answers.map(({ body, code }) => body.sku ?? code)).toEqual([
    'MAR-16',
    'MAR-16',
    'MAR-16',
    'MAR-16-3',
    'not_found',
  ]);
  expect((await shown()).imageUrls).toHaveLength(3);
});

test('what is not a whole photo is refused, whatever it is called', async () => {
  const { upload } = await openStudio();
  const cutShort = (await plain(800, 800).jpeg().toBuffer()).subarray(0, 900);

  for (const bytes of [
    '',
    'hola',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    cutShort,
  ]) {
    expect((await upload('MAR-16', bytes)).code).toBe('picture_invalid');
  }
});
