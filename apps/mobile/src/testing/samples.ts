export const aSession = (id = 'u1', serial = 1) => ({
  accessToken: `access-${serial}`,
  refreshToken: `refresh-${serial}`,
  user: {
    id,
    email: `${id}@example.com`,
    emailConfirmed: true,
    phone: null,
    name: 'Cliente de prueba',
    language: 'es',
    notifications: true,
    hasPassword: true,
    createdAt: '2026-01-05T12:00:00.000Z',
  },
});

export const aProduct = (changes = {}) => ({
  id: 'hammer',
  sku: 'MAR-16',
  name: 'Martillo de uña 16 oz',
  brand: 'Forja',
  unit: 'pieza',
  priceCents: 18_900,
  categoryId: 'hammers',
  imageUrl: '/api/illustrations/hammer.svg',
  installmentEligible: true,
  availableQty: 12,
  stock: [{ branchId: 'centro', qty: 12 }],
  ...changes,
});

export const aBranch = (changes = {}) => ({
  id: 'centro',
  name: 'Centro',
  town: 'Torreón',
  street: 'Av. Hidalgo 100',
  lat: 25.54,
  lng: -103.45,
  phone: '8710000000',
  hours: [{ day: 1, open: '08:00', close: '19:00' }],
  ...changes,
});

export const anOrder = (changes = {}) => ({
  ...{ id: 'o1', number: '1001', state: 'paid', cancelReason: null, lines: [], fulfilment: 'pickup' },
  ...{ addressSnapshot: null, branchId: 'centro', pickupCode: null, carrier: null, etaDays: null },
  ...{ trackingNumber: null, trackingUrl: null, subtotalCents: 37_800, shippingCents: 0, totalCents: 37_800 },
  ...{ refundedCents: 0, refundPendingCents: 0, payment: 'card', paymentStatus: 'paid', declineReason: null },
  ...{
    challengeUrl: null,
    card: null,
    installments: 1,
    voucherRef: null,
    voucherExpiresAt: null,
    voucherUrl: null,
  },
  ...{ taxProfileId: null, invoice: null, events: [] },
  createdAt: '2026-01-05T18:00:00.000Z',
  updatedAt: '2026-01-05T18:00:00.000Z',
  ...changes,
});
