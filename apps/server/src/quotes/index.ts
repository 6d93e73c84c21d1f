import { api } from '@ferreteria/contract';
import { localTime } from '@ferreteria/domain';
import { readCart } from '../catalog';
import { readPicture } from '../pictures';
import { type Http, type Platform, Refusal } from '../platform';
import { readBranches, readSettings } from '../store';
import { wording } from './wording';

export function registerQuotes({ route }: Http, { db, clock }: Platform) {
  route(api.createQuote, async ({ body: { title, language, lines: wanted } }) => {
    const [settings, branches, lines] = await Promise.all([
      readSettings(db),
      readBranches(db),
      readCart(db, wanted),
    ]);
    if (lines.length === 0) throw new Refusal('not_found', { message: 'none of these products is on sale' });
    const logo = settings.logoId ? await readPicture(db, settings.logoId, 'print') : undefined;
    const leftOut = new Set(wanted.map(({ productId }) => productId)).size - lines.length;
    const now = clock.now();
    const { drawQuote } = await import('./pdf');
    return {
      contentType: 'application/pdf',
      filename: `${wording[language].file}-${localTime(now, settings.timeZone).date}.pdf`,
      bytes: await drawQuote({
        store: { ...settings, logo: logo?.bytes, branches },
        title,
        language,
        lines,
        leftOut,
        now,
      }),
    };
  });
}
