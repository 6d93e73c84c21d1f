import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type FontCollection } from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    /** PDFKit takes a parsed font too, which its types leave out. */
    interface PDFFont {
      registerFont(name: string, src: Font | FontCollection): this;
    }
  }
}

const open = (name: string) =>
  create(readFileSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)));

/** Every quote shares them, since parsing a font takes longer than drawing a page. */
export const fonts = { regular: open('DejaVuSansCondensed'), bold: open('DejaVuSansCondensed-Bold') };
