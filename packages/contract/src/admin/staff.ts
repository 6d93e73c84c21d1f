import { roles } from '@ferreteria/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, email, id, instant, listOf, newPassword, text, typedPassword } from '../fields';
import { version } from './paging';

export const staffErrors = { last_owner: 409, setup_token_invalid: 422 } as const;

export const staffMember = z.object({
  id,
  email: z.string(),
  name: z.string(),
  role: z.enum(roles),
  branchId: id.nullable(),
  active: z.boolean(),
  version,
});
export type StaffMember = z.infer<typeof staffMember>;

const staffFields = z.object({
  email,
  name: text(120),
  role: z.enum(roles),
  branchId: id.nullable(),
  active: z.boolean(),
});
const clerkHasBranch = (member: z.infer<typeof staffFields>) =>
  member.role !== 'clerk' || member.branchId !== null;
const branchRequired = { path: ['branchId'], error: 'required' };

const me = staffMember.pick({ id: true, name: true, role: true, branchId: true });
const apiKey = z.object({ id, name: z.string(), createdAt: instant });
const signIn = { method: 'POST', access: 'guest', rate: 'credentials' } as const;

export const staffApi = {
  login: endpoint({
    ...signIn,
    path: '/api/admin/auth/login',
    summary: 'Sign in; the session is a cookie',
    body: z.object({ email, password: typedPassword }),
    response: me,
  }),
  logout: endpoint({ ...signIn, path: '/api/admin/auth/logout', summary: 'Sign out' }),
  createOwner: endpoint({
    ...signIn,
    path: '/api/admin/auth/setup',
    summary: "Create the first owner with start-up's one-time token",
    body: z.object({ token: z.string().max(200), email, name: text(120), password: newPassword }),
    response: me,
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/api/admin/me',
    summary: 'Who is signed in',
    access: 'staff.self',
    response: me,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/api/admin/me/password',
    summary: "Change one's password and end other sessions",
    access: 'staff.self',
    rate: 'credentials',
    body: z.object({ currentPassword: typedPassword, password: newPassword }),
  }),
  listStaff: endpoint({
    method: 'GET',
    path: '/api/admin/staff',
    summary: 'All staff',
    access: 'staff.manage',
    response: listOf(staffMember),
  }),
  createStaff: endpoint({
    method: 'POST',
    path: '/api/admin/staff',
    summary: 'Add a member of staff',
    access: 'staff.manage',
    body: staffFields.extend({ password: newPassword }).refine(clerkHasBranch, branchRequired),
    response: staffMember,
    statuses: [201],
  }),
  updateStaff: endpoint({
    method: 'PUT',
    path: '/api/admin/staff/:id',
    summary: 'Change or disable a member of staff',
    access: 'staff.manage',
    params: byId,
    body: staffFields
      .extend({ version, password: newPassword.optional() })
      .refine(clerkHasBranch, branchRequired),
    response: staffMember,
  }),
  listApiKeys: endpoint({
    method: 'GET',
    path: '/api/admin/api-keys',
    summary: "The point of sale's keys",
    access: 'settings.write',
    response: listOf(apiKey),
  }),
  createApiKey: endpoint({
    method: 'POST',
    path: '/api/admin/api-keys',
    summary: 'Make a key, which is shown this once',
    access: 'settings.write',
    body: z.object({ name: text(80) }),
    response: apiKey.extend({ key: z.string() }),
    statuses: [201],
  }),
  deleteApiKey: endpoint({
    method: 'DELETE',
    path: '/api/admin/api-keys/:id',
    summary: 'Revoke a key',
    access: 'settings.write',
    params: byId,
  }),
};
