import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, cents, listOf, phone, postalCode, text } from '../fields';
import { branch, openingHours, town } from '../store';
import { rfc } from '../tax-profiles';
import { maxPictureBytes } from './catalog';
import { version } from './paging';

export const settingsErrors = { branch_has_orders: 409 } as const;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const fee = cents.max(1e9);
const days = z.int().min(0).max(60);

const carrier = z.object({
  name: text(40),
  service: text(40),
  /** `{n}` stands for the tracking number. */
  trackingUrl: text(300).regex(/^https:\/\/.*\{n\}/, 'tracking_url_invalid'),
  maxKg: z.int().min(1).max(2000),
  /** The first zone that holds a postal code prices it. */
  zones: z
    .array(
      z.object({ from: postalCode, to: postalCode, firstKgCents: fee, extraKgCents: fee, etaDays: days }),
    )
    .max(200),
});

export const settings = z.object({
  name: text(80),
  colour: z
    .string()
    .trim()
    .regex(/^#[\da-f]{6}$/i, 'colour_invalid'),
  timeZone: text(60).refine(isTimeZone, 'time_zone_invalid'),
  rfc: z.union([z.literal(''), rfc], 'rfc_invalid'),
  ivaPercent: z.number().min(0).max(30),
  towns: z.array(town).max(50),
  deliveryFeeCents: fee,
  freeDeliveryFromCents: fee.nullable(),
  deliveryDays: days,
  heavyAboveKg: z.int().min(0).max(100_000),
  heavyPerTonneCents: fee,
  pickupReadyHours: z.int().min(0).max(240),
  uncollectedAfterDays: days,
  safetyQty: z.int().min(0).max(1000),
  carriers: z.array(carrier).max(10),
  installmentMinCents: fee,
  cashLimitCents: fee,
  invoiceAfterPurchase: z.boolean(),
  privacyNotice: z.object({ es: z.string().trim().max(40_000), en: z.string().trim().max(40_000) }),
});
export type Settings = z.infer<typeof settings>;

const versionedSettings = settings.extend({ version });

export const branchForm = z.object({
  name: text(80),
  town: text(80),
  street: text(200),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  phone,
  hours: openingHours,
  active: z.boolean(),
});
export const adminBranch = branch.extend({ active: z.boolean(), version });
export type AdminBranch = z.infer<typeof adminBranch>;

export const checklistSteps = [
  'branches',
  'towns',
  'catalog',
  'stock',
  'rates',
  'privacy',
  'payments',
  'email',
  'sms',
  'push',
] as const;

export const settingsApi = {
  getSettings: endpoint({
    method: 'GET',
    path: '/api/admin/settings',
    summary: "The store's settings",
    access: 'settings.write',
    response: versionedSettings,
  }),
  saveSettings: endpoint({
    method: 'PUT',
    path: '/api/admin/settings',
    summary: "Change the store's settings",
    access: 'settings.write',
    maxBytes: 512 * 1024,
    body: versionedSettings,
    response: versionedSettings,
  }),
  saveLogo: endpoint({
    method: 'PUT',
    path: '/api/admin/logo',
    summary: "Replace the store's logo",
    access: 'settings.write',
    upload: true,
    maxBytes: maxPictureBytes,
  }),
  listAllBranches: endpoint({
    method: 'GET',
    path: '/api/admin/branches',
    summary: 'Branches, closed ones included',
    access: 'staff.self',
    response: listOf(adminBranch),
  }),
  createBranch: endpoint({
    method: 'POST',
    path: '/api/admin/branches',
    summary: 'Add a branch',
    access: 'settings.write',
    body: branchForm,
    response: adminBranch,
    statuses: [201],
  }),
  updateBranch: endpoint({
    method: 'PUT',
    path: '/api/admin/branches/:id',
    summary: 'Change or close a branch',
    access: 'settings.write',
    params: byId,
    body: branchForm.extend({ version }),
    response: adminBranch,
  }),
  getChecklist: endpoint({
    method: 'GET',
    path: '/api/admin/checklist',
    summary: 'What a new store has yet to set up',
    access: 'settings.write',
    response: listOf(z.object({ step: z.enum(checklistSteps), done: z.boolean() })),
  }),
};
