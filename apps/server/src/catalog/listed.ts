import { fold } from '@ferreteria/domain';
import type { Category } from './categories';
import { imageUrlOf, inheritedFlags, type ProductRow } from './products';

export const listedColumns = [
  'id',
  'sku',
  'name',
  'brand',
  'unit',
  'priceCents',
  'categoryId',
  'description',
  'code',
  'barcode',
  'weightGrams',
  'pictures',
  'updatedAt',
  'installments',
  'noParcel',
  'active',
] as const;

export type ListedRow = Pick<ProductRow, (typeof listedColumns)[number]>;

/** Thousands of products have the same brand, unit or picture, and can hold one copy of its text. */
export function textPool() {
  const texts = new Map<string, string>();
  return (text: string) => {
    const held = texts.get(text);
    if (held === undefined) texts.set(text, text);
    return held ?? text;
  };
}

/** A product as memory holds it. */
export class Listed {
  readonly id: string;
  readonly sku: string;
  readonly name: string;
  readonly brand: string;
  readonly unit: string;
  readonly priceCents: number;
  readonly categoryId: string;
  readonly description: string;
  readonly code: string | null;
  readonly barcode: string | null;
  readonly weightGrams: number | null;
  readonly pictures: string;
  readonly updatedAt: number;
  readonly installmentEligible: boolean;
  readonly noParcel: boolean;
  readonly active: boolean;
  /** What staff's search looks in. The name comes first, so it also sorts by name. */
  readonly foldedText: string;
  /** What can be bought, in the order of the shelf's branches. */
  stock: readonly number[] = [];
  availableQty = 0;
  private image = '';

  constructor(
    row: ListedRow,
    private readonly category: Category,
    private readonly shared: (text: string) => string,
  ) {
    const flags = inheritedFlags(row, category);
    this.id = row.id;
    this.sku = row.sku;
    this.name = row.name;
    this.brand = shared(row.brand);
    this.unit = shared(row.unit);
    this.priceCents = row.priceCents;
    this.categoryId = category.id;
    this.description = row.description;
    this.code = row.code;
    this.barcode = row.barcode;
    this.weightGrams = row.weightGrams;
    this.pictures = row.pictures;
    this.updatedAt = row.updatedAt;
    this.installmentEligible = flags.installmentEligible;
    this.noParcel = flags.noParcel;
    this.active = row.active === 1;
    this.foldedText = fold(`${row.name}\0${row.sku} ${row.brand} ${row.code ?? ''} ${row.barcode ?? ''}`);
  }

  get categoryName() {
    return this.category.name;
  }

  get departmentName() {
    return this.category.parentName ?? '';
  }

  /** Choosing an illustration means reading the name, which start-up need not do for every product. */
  get imageUrl() {
    this.image ||= this.shared(imageUrlOf(this, this.category));
    return this.image;
  }
}

const byName = (a: Listed, b: Listed) => (a.foldedText < b.foldedText ? -1 : 1);

export const orderings = {
  name: byName,
  price: (a: Listed, b: Listed) => a.priceCents - b.priceCents || byName(a, b),
  '-price': (a: Listed, b: Listed) => b.priceCents - a.priceCents || byName(a, b),
};
