export const roles = ['owner', 'manager', 'clerk', 'accountant'] as const;
export type Role = (typeof roles)[number];

/** Every back-office route names one of these. A clerk is further held to their own branch. */
const rolesByPermission = {
  'staff.self': roles,
  'orders.read': roles,
  'orders.advance': ['owner', 'manager', 'clerk'],
  'orders.correct': ['owner', 'manager'],
  'money.read': ['owner', 'manager', 'accountant'],
  'invoices.issue': ['owner', 'manager', 'accountant'],
  'catalog.read': roles,
  'catalog.write': ['owner', 'manager'],
  'stock.write': ['owner', 'manager', 'clerk'],
  'settings.write': ['owner'],
  'staff.manage': ['owner'],
  'audit.read': ['owner', 'manager', 'accountant'],
  'jobs.manage': ['owner', 'manager'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof rolesByPermission;

export function may(role: Role, permission: Permission): boolean {
  return rolesByPermission[permission].some((allowed) => allowed === role);
}
