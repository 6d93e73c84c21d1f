import { api } from '@ferreteria/contract';
import { drawIllustration } from '../illustrations';
import {
  type Db,
  deleteFiles,
  found,
  type Http,
  newId,
  type Platform,
  Refusal,
  readFile,
  saveFile,
} from '../platform';

type Size = 'thumb' | 'full' | 'print';
type Picture = { id: string; files: { size: Size; contentType: string; bytes: Buffer }[] };

const thumbnailBytes = 15_000;
const fileId = (id: string, size: Size) => `picture-${id}-${size}`;

export const pictureUrl = (id: string, size: Size) => `/api/pictures/${id}/${size}`;
export const illustrationUrl = (name: string) => `/api/illustrations/${name}.svg`;

/** Decoding and encoding again proves that an upload is a picture and strips whatever else it held. */
export async function encodePicture(upload: Buffer, { printable = false } = {}): Promise<Picture> {
  const { default: sharp } = await import('sharp');
  try {
    const source = sharp(upload, { limitInputPixels: 120e6, autoOrient: true });
    if (!/^(jpeg|png|webp|gif|heif)$/.test((await source.metadata()).format)) throw new Error('not a photo');
    const fitted = (pixels: number) =>
      source.clone().resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true });
    let thumb = await fitted(240).webp({ quality: 72 }).toBuffer();
    if (thumb.length > thumbnailBytes)
      thumb = await fitted(160).flatten({ background: 'white' }).webp({ quality: 45 }).toBuffer();
    const files: Picture['files'] = [
      { size: 'thumb', contentType: 'image/webp', bytes: thumb },
      { size: 'full', contentType: 'image/webp', bytes: await fitted(1200).webp().toBuffer() },
    ];
    if (printable)
      files.push({ size: 'print', contentType: 'image/png', bytes: await fitted(400).png().toBuffer() });
    return { id: newId(), files };
  } catch {
    throw new Refusal('picture_invalid', {
      message: 'send a JPEG, PNG, WebP, AVIF or GIF picture of up to 120 megapixels',
    });
  }
}

export async function savePicture(db: Db, { id, files }: Picture, now: number) {
  for (const { size, ...file } of files)
    await saveFile(db, { ...file, id: fileId(id, size), createdAt: now });
}

export const readPicture = (db: Db, id: string, size: Size) => readFile(db, fileId(id, size));

/** The thumbnail stays, since past orders show it. */
export const deletePicture = (db: Db, id: string) =>
  deleteFiles(db, [fileId(id, 'full'), fileId(id, 'print')]);

export function registerPictures({ route }: Http, { db }: Platform) {
  route(api.getPicture, async ({ params }) => ({
    ...found(await readPicture(db, params.id, params.size)),
    immutable: true,
  }));
  route(api.getIllustration, ({ params }) => ({
    contentType: 'image/svg+xml',
    bytes: found(drawIllustration(params.file.replace(/\.svg$/, ''))),
    immutable: true,
  }));
}
