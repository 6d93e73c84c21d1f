// Only what the SVG renderers of both phones draw alike: plain shapes on a square of 100 by 100.

export const steel = '#A9B6C2';
export const chrome = '#DDE4EA';
export const iron = '#6B7A89';
export const black = '#2E3640';
export const white = '#FFFFFF';
export const wood = '#D9994E';
export const walnut = '#9C5F2C';
export const brass = '#E0AE3A';
export const bronze = '#B07F1E';
export const copper = '#D07A45';
export const cream = '#F3E3B8';
export const red = '#DB3B2F';
export const orange = '#F07419';
export const yellow = '#FFC629';
export const green = '#35994F';
export const blue = '#2474CC';
export const sky = '#6EC1F0';

/** The part of a drawing that takes the colour or the metal that a product's name mentions. */
export const finish = 'currentColor';

export type Drawing = {
  /** The Spanish words that call for it: singular, without accents, and phrases joined by `_`. */
  words: string;
  /** What `finish` is when the name mentions none. */
  usualFinish?: string;
  parts: readonly string[];
};

export type Aisle = { background: string; halo: string; drawings: Record<string, Drawing> };

export const box = (x: number, y: number, width: number, height: number, fill: string, corner = 1.5) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const ring = (x: number, y: number, radius: number, stroke: string, width: number) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, stroke: string, width = 2) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;

/** A line with square-cut ends. */
export const tube = (path: string, stroke: string, width: number) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const shade = (path: string) => `<path d="${path}" fill="#101820" opacity=".17"/>`;

export const shine = (path: string, width = 2) => `<g opacity=".5">${line(path, white, width)}</g>`;

export const turned = (degrees: number, ...parts: string[]) =>
  `<g transform="rotate(${degrees} 50 50)">${parts.join('')}</g>`;

export const moved = (x: number, y: number, ...parts: string[]) =>
  `<g transform="translate(${x} ${y})">${parts.join('')}</g>`;

export const times = (count: number, part: (place: number) => string) =>
  Array.from({ length: count }, (_, place) => part(place)).join('');

/** The path of a toothed wheel. */
export function teeth(x: number, y: number, radius: number, count: number): string {
  const at = (tooth: number, reach: number) => {
    const angle = (tooth / count) * 2 * Math.PI;
    return `${(x + reach * Math.cos(angle)).toFixed(1)} ${(y + reach * Math.sin(angle)).toFixed(1)} `;
  };
  return `M${times(count, (tooth) => at(tooth, radius) + at(tooth + 0.15, radius * 0.86))}z`;
}
