import type { ImportField } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';

/** `Cód. del Artículo` and `codArticulo` both become `cod articulo`. */
export function wordsOf(heading: string): string {
  return fold(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace('³', '3'))
    .replace(/\bi\.v\.a\b/g, 'iva')
    .replace(/\+/g, ' mas ')
    .split(/[^a-z\d]+/)
    .filter((word) => word && !/^(de|del|la|el|al|en|of|the)$/.test(word))
    .join(' ');
}

const thing = '(producto?|prod|articulo|art|item|interno|interna)';
const stockWords =
  '(existencias?|exist?|stock|inventario|inventory|cantidad|cant|qty|quantity|on hand|conteo)';

/** Each field's usual headings, the surest first. A heading goes to the first field here that takes it. */
const usual: [ImportField, ...string[]][] = [
  [
    'sku',
    `(variant |codigo |${thing} )?sku( ${thing})?`,
    `(codigo|cod)( ${thing})?|c?codigoproducto`,
    `(clave|cve)( ${thing})?`,
    `(item|product|part) (code|number|no|id)|code|(no|num|numero|id) (parte|${thing})|referencia( interna)?|ref|internal reference`,
  ],
  [
    'barcode',
    '(variant )?bar ?code|(codigo|cod|c) (barras?|ean|upc)|(ean|upc|gtin) ?(\\d+)?( (upc|ean|isbn|or|o))*|barras',
  ],
  [
    'code',
    '(clave|codigo|cod|sku) (altern[oa]|proveedor|fabricante|prov)|(supplier|manufacturer|vendor) (code|sku)|mpn',
    `(clave|cve|codigo|code)( ${thing})?`,
    'modelo|model',
  ],
  [
    'name',
    `(nombre|name|titulo|title)( ${thing})?|${thing} (name|title)|cnombreproducto`,
    'producto?|articulo|item',
    `(descripcion|description|descr?|descrip)( ${thing})?|${thing} description|concepto`,
    'descripcion corta|short description',
  ],
  [
    'description',
    `(descripcion|description)( (larga|completa|detallada|${thing}))?|long description|body( html)?`,
    'caracteristicas|detalles?|descripcion corta|short description',
  ],
  ['brand', '((nombre|descripcion) )?marca|brand|marcas|brands', 'fabricante|manufacturer|vendor'],
  [
    'category',
    'sub ?(categoria|category|familia|linea)',
    '(descripcion|desc|nombre) (categoria|familia|linea|grupo)',
    'categorias?|category|categories',
    `(familia|linea|lin|grupo|rubro|clasificacion)( (${thing}|articulos|productos))?|family|product category`,
    'departamento|depto|department',
  ],
  [
    'department',
    'departamento|depto|department|categoria (padre|principal)|parent category',
    'categoria|category',
  ],
  ['satUnit', '(clave )?unidad sat|(clave|cve) unidad( sat)?|sat unit'],
  [
    'satKey',
    `(clave|codigo|cve) (${thing} )?sat|sat( key| code)?|(c )?(clave|cve) (prod ?serv|producto (o )?servicio)( sat)?`,
  ],
  [
    'unit',
    'unidad( (medida|venta))?|unit( measure)?|um|u m|udm|uom|uni med|u medida',
    'unidad (salida|base)',
  ],
  [
    'weight',
    '(peso|weight)( (neto|bruto|unitario))?( (kgs?|kilos|kilogramos|g|grs?|gramos|grams|lbs?|oz))?|(variant )?grams|gramos|kg|kilos',
  ],
  ['volume', '(volumen|volume|vol)( (cm3|cc|m3|l|lts?|litros|dm3))?'],
  ['installments', 'msi|meses sin intereses|installments|mensualidades'],
  ['noParcel', '(sin|no) paqueteria|no parcel'],
  ['active', 'activo|active|a venta|publicado', 'estatus|status', 'published'],
  [
    'branch',
    '(nombre )?(sucursal|branch)( name)?',
    '(nombre )?(almacen|tienda|bodega)|store|warehouse|location',
  ],
  [
    'qty',
    `(variant inventory )?${stockWords}( (actual|actuales|fisic[oa]|total|disponible|contada|quantity|on hand))?`,
    'cantidad (a )?(mano|existencia|inventario)|disponibles?|available|piezas|unidades',
  ],
  [
    'countedAt',
    'fecha (y )?(hora )?(conteo|corte|inventario)|count(ed)? (at|date|time)|fecha (y )?hora',
    'fecha|date',
  ],
  ['countedTime', 'hora( (conteo|corte))?|time'],
];

export const fieldPatterns = usual.map(([field, ...names]) => ({
  field,
  patterns: names.map((name) => new RegExp(`^(${name})$`)),
}));

const branchFiller = new RegExp(`\\b(${stockWords}|sucursal|suc|branch|tienda|almacen)\\b`, 'g');

/** `Existencia Suc. Centro` and `Centro` name the same branch. */
export const branchWords = (name: string) =>
  wordsOf(name).replace(branchFiller, '').trim().replace(/ +/g, ' ') || wordsOf(name);

const pricey =
  /\b(precios?|prec?|prices?|pvp|msrp|costos?|cost|c?precio\d+|mayoreo|menudeo|publico)\b|^p (venta|unitario|lista)|^venta( (con|c) iva)?$/;
const noAmount =
  /\b(fecha|date|moneda|currency|margen|utilidad|ganancia|cantidad|tipo|unit price (total|base))\b/;
const beforeTax =
  /\b((sin|s|mas|antes|no incluyen?|before|ex|excl|excluding|without|plus|pre) (iva|impuestos?|imp|tax|taxes|vat)|iva no incluido)\b/;
const withTax =
  /\b((con|c|incl?|incluye|including|with) (iva|impuestos?|imp|tax|taxes|vat)|(iva|impuestos?|tax) (incluidos?|included|incl?))\b/;
const otherPrice =
  /\b(mayoreo|mayorista|may|wholesale|distribuidor|dist|subdistribuidor|dealer|costos?|cost|compra|purchase|proveedor|supplier|contratista|minimo|maximo|min|compare|anterior|old|rebajado|oferta|promocion|descuento|especial|usd|dolar|dolares|dlls|caja)\b/;
const shelfWords =
  /\b(venta|vta|publico|menudeo|mostrador|pvp|retail|selling|sales?|shelf|regular|normal)\b|^variant price$/;
const plainPrice = /^(precio|price|(precio|p) unitario|unit price)( (mxn|mn|m n|pesos))?$/;

export const isPriceHeading = (words: string) => pricey.test(words) && !noAmount.test(words);

/**
 * The one column that means the shelf price with tax, if there is just one. Wholesale, cost and before-tax
 * columns are never taken, and a title that says "más IVA" rules out any that does not say otherwise.
 */
export function shelfPrice(headings: string[], title: string): { chosen?: string; candidates: string[] } {
  const all = headings
    .map((heading) => ({ heading, words: wordsOf(heading) }))
    .filter(({ words }) => isPriceHeading(words));
  const hasRegular = all.some(({ words }) => words === 'regular price');
  const possible = all.filter(
    ({ words }) =>
      !beforeTax.test(words) && !otherPrice.test(words) && !(hasRegular && words === 'sale price'),
  );
  const untaxed = (words: string) => words.replace(withTax, '').trim();
  const taxed = possible.filter(({ words }) => withTax.test(words));
  const unsaid = beforeTax.test(wordsOf(title))
    ? []
    : possible.filter(
        ({ words }) => !withTax.test(words) && !taxed.some((twin) => untaxed(twin.words) === words),
      );
  const telling = [...taxed, ...unsaid.filter(({ words }) => shelfWords.test(words))];
  const meant =
    telling.length > 0
      ? telling
      : unsaid.filter(({ words }) => unsaid.length === 1 && plainPrice.test(words));
  return {
    chosen: meant.length === 1 ? meant[0]?.heading : undefined,
    candidates: all.map(({ heading }) => heading),
  };
}

export const isCostHeading = (heading: string) => /\b(costos?|cost|compra|purchase)\b/.test(wordsOf(heading));
