import { buffer } from 'node:stream/consumers';
import { setImmediate as breathe } from 'node:timers/promises';
import type { Branch, Language } from '@ferreteria/contract';
import { formatPesos, splitIva, subtotalOf } from '@ferreteria/domain';
import PDFDocument from 'pdfkit';
import type { CartLine } from '../catalog';
import { fonts } from './fonts';
import { wording } from './wording';

type Quote = {
  store: {
    name: string;
    colour: string;
    timeZone: string;
    ivaPercent: number;
    logo?: Buffer;
    branches: Branch[];
  };
  title: string | null;
  language: Language;
  lines: CartLine[];
  leftOut: number;
  now: number;
};
type Pdf = PDFKit.PDFDocument;

const [regular, bold] = ['regular', 'bold'];
const [ink, muted, hairline] = ['#1c1917', '#57534e', '#d6d3d1'];

// US Letter, in points.
const [left, right, top, bottom] = [48, 564, 48, 724];
const width = right - left;
const columns = [
  { x: left, width: 34, align: 'right' },
  { x: left + 48, width: 284, align: 'left' },
  { x: left + 336, width: 80, align: 'right' },
  { x: left + 420, width: 96, align: 'right' },
] as const;
const [, nameColumn] = columns;

const oneLine = (text: string) => text.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
const pen = (pdf: Pdf, font: string, size: number, colour = ink) =>
  pdf.font(font).fontSize(size).fillColor(colour);
const rule = (pdf: Pdf, colour: string, weight: number) =>
  pdf.moveTo(left, pdf.y).lineTo(right, pdf.y).lineWidth(weight).stroke(colour);

function drawCells(pdf: Pdf, texts: string[]) {
  const y = pdf.y;
  pdf.y = Math.max(
    ...columns.map((column, place) => pdf.text(texts[place] ?? '', column.x, y, { ...column }).y),
  );
}

function drawLetterhead(pdf: Pdf, { store, title, language, now }: Quote) {
  const words = wording[language];
  const date = new Intl.DateTimeFormat(words.locale, { dateStyle: 'long', timeZone: store.timeZone }).format(
    now,
  );
  const nameX = store.logo ? left + 68 : left;
  if (store.logo) pdf.image(store.logo, left, top - 8, { fit: [56, 56], align: 'center', valign: 'center' });
  const belowName = pen(pdf, bold, 18).text(oneLine(store.name), nameX, top + 8, {
    width: right - 150 - nameX,
  }).y;
  pen(pdf, bold, 14).text(words.quote, left, top + 2, { width, align: 'right' });
  pen(pdf, regular, 10, muted).text(date, { width, align: 'right' });
  pdf.y = Math.max(belowName, top + 48) + 10;
  rule(pdf, store.colour, 2);
  pdf.y += 16;
  if (title) pen(pdf, bold, 13).text(oneLine(title), left, pdf.y, { width }).moveDown(0.8);
}

async function drawLines(pdf: Pdf, { lines, language }: Quote) {
  for (const [place, line] of lines.entries()) {
    const name = oneLine(line.name);
    const overflows =
      pdf.y + pen(pdf, regular, 10).heightOfString(name, { width: nameColumn.width }) + 30 > bottom;
    if (overflows) {
      pdf.addPage();
      await breathe();
    }
    if (overflows || place === 0) {
      drawCells(pen(pdf, bold, 9, muted), wording[language].headings);
      pdf.y += 5;
      rule(pdf, muted, 0.75);
    }
    pdf.y += 5;
    drawCells(pen(pdf, regular, 10), [
      String(line.qty),
      name,
      formatPesos(line.unitPriceCents),
      formatPesos(subtotalOf([line])),
    ]);
    pen(pdf, regular, 8, muted).text(oneLine(`${line.sku} · ${line.unit}`), nameColumn.x, pdf.y + 1, {
      width: nameColumn.width,
    });
    pdf.y += 5;
    rule(pdf, hairline, 0.5);
  }
}

function drawTotals(pdf: Pdf, { store, lines, language, leftOut }: Quote) {
  const words = wording[language];
  const totalCents = subtotalOf(lines);
  const { baseCents, ivaCents } = splitIva(totalCents, store.ivaPercent);
  if (pdf.y + 120 > bottom) pdf.addPage();
  function drawAmount(label: string, cents: number) {
    const y = pdf.y + 5;
    pdf
      .text(label, left, y, { width: width - 140, align: 'right' })
      .text(formatPesos(cents), left, y, { width, align: 'right' });
  }
  pen(pdf, regular, 10).moveDown(0.5);
  drawAmount(words.base, baseCents);
  drawAmount(`IVA ${store.ivaPercent}%`, ivaCents);
  pen(pdf, bold, 13);
  drawAmount('Total', totalCents);

  pen(pdf, regular, 8.5, muted).moveDown(2);
  if (leftOut > 0) pdf.text(words.leftOut(leftOut), { width });
  pdf.text(words.terms, { width }).moveDown();
  for (const { name, street, town, phone } of store.branches)
    pdf.text(oneLine(`${name}: ${street}, ${town} · Tel. ${phone}`), { width });
}

function numberPages(pdf: Pdf, { language }: Quote) {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    // Text below the margin would otherwise start a new page.
    pdf.switchToPage(page).margins.bottom = 0;
    pen(pdf, regular, 8, muted).text(wording[language].page(page + 1, count), left, bottom + 24, {
      width,
      align: 'right',
    });
  }
}

export async function drawQuote(quote: Quote): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'LETTER',
    margins: { top, left, right: left, bottom: 792 - bottom },
    font: '',
    bufferPages: true,
    lang: wording[quote.language].locale,
    info: { Title: quote.title ?? wording[quote.language].quote, Author: quote.store.name },
  });
  pdf.registerFont(regular, fonts.regular).registerFont(bold, fonts.bold);
  drawLetterhead(pdf, quote);
  await drawLines(pdf, quote);
  drawTotals(pdf, quote);
  numberPages(pdf, quote);
  pdf.end();
  return buffer(pdf);
}
