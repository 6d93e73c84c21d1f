import type { Flag } from '../queries';

export type StoreTables = {
  settings: { id: number; version: number; document: string };
  branches: {
    id: string;
    name: string;
    town: string;
    street: string;
    lat: number;
    lng: number;
    phone: string;
    hours: string;
    active: Flag;
    version: number;
  };
  categories: {
    id: string;
    name: string;
    nameKey: string;
    parentId: string | null;
    illustration: string | null;
    sort: number;
    installments: Flag;
    noParcel: Flag;
    version: number;
  };
  products: {
    id: string;
    sku: string;
    skuKey: string;
    name: string;
    brand: string;
    description: string;
    categoryId: string;
    unit: string;
    priceCents: number;
    code: string | null;
    barcode: string | null;
    weightGrams: number | null;
    volumeCm3: number | null;
    satKey: string | null;
    satUnit: string | null;
    /** Null takes the category's. */
    installments: Flag | null;
    noParcel: Flag | null;
    active: Flag;
    /** Picture ids, separated by spaces. */
    pictures: string;
    version: number;
    updatedAt: number;
  };
  invoices: {
    orderId: string;
    status: 'requested' | 'issued' | 'failed';
    reason: string | null;
    taxData: string;
    uuid: string | null;
    /** What the invoice bills less its credit notes; a refund that takes the order below it calls for another note. */
    billedCents: number | null;
    requestedAt: number;
    dueAt: number;
    issuedAt: number | null;
  };
  job_lists: { id: string; customerId: string; name: string; lines: string; updatedAt: number };
};
