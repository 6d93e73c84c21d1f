import { z } from 'zod';
import { endpoint } from './endpoint';
import { email, id, instant, language, newPassword, phone, text, typedPassword } from './fields';

export const accountErrors = {
  wrong_credentials: 401,
  wrong_password: 422,
  email_taken: 409,
  phone_taken: 409,
  code_invalid: 422,
  reset_token_invalid: 422,
  too_many_tries: 429,
  method_not_offered: 422,
} as const;

export const user = z.object({
  id,
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  phone: z.string().nullable(),
  name: z.string(),
  language,
  notifications: z.boolean(),
  hasPassword: z.boolean(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const session = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type Session = z.infer<typeof session>;

const token = z.string().min(1).max(500);
const oneTimeCode = z
  .string()
  .max(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'code_invalid');
const personName = text(120);
const signIn = { method: 'POST', access: 'guest', rate: 'credentials' } as const;

export const accountsApi = {
  register: endpoint({
    ...signIn,
    path: '/api/auth/register',
    summary: 'Create an account',
    body: z.object({ email, password: newPassword, name: personName, language: language.optional() }),
    response: session,
    statuses: [201],
  }),
  login: endpoint({
    ...signIn,
    path: '/api/auth/login',
    summary: 'Sign in by e-mail',
    body: z.object({ email, password: typedPassword }),
    response: session,
  }),
  requestCode: endpoint({
    ...signIn,
    path: '/api/auth/otp',
    summary: 'Text a one-time code to a phone',
    body: z.object({ phone, language: language.optional() }),
  }),
  loginWithCode: endpoint({
    ...signIn,
    path: '/api/auth/otp/verify',
    summary: "Sign in by a phone's code; a new phone gets an account, with an empty name unless given",
    body: z.object({ phone, code: oneTimeCode, name: personName.optional(), language: language.optional() }),
    response: session,
  }),
  requestReset: endpoint({
    ...signIn,
    path: '/api/auth/reset',
    summary: 'E-mail a link to /reset-password?token=…, if the account exists',
    body: z.object({ email }),
  }),
  resetPassword: endpoint({
    ...signIn,
    path: '/api/auth/reset/confirm',
    summary: 'Set a new password with the token, and end other sessions',
    body: z.object({ token, password: newPassword }),
    response: session,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/api/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'guest',
    body: z.object({ refreshToken: token }),
    response: session,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/api/auth/logout',
    summary: 'End a session and drop its push token',
    access: 'guest',
    body: z.object({ refreshToken: token }),
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in customer',
    access: 'customer',
    response: user,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/api/me',
    summary: 'Change name, language or notifications',
    access: 'customer',
    body: z.object({ name: personName, language, notifications: z.boolean() }).partial(),
    response: user,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/api/me/password',
    summary: 'Change the password and end other sessions',
    access: 'customer',
    rate: 'credentials',
    body: z.object({ currentPassword: typedPassword, password: newPassword }),
  }),
  addPhone: endpoint({
    method: 'POST',
    path: '/api/me/phone',
    summary: 'Join a phone to the account by the code from /api/auth/otp',
    access: 'customer',
    rate: 'credentials',
    body: z.object({ phone, code: oneTimeCode }),
    response: user,
  }),
  requestEmailCode: endpoint({
    method: 'POST',
    path: '/api/me/email/code',
    summary: 'E-mail a one-time code',
    access: 'customer',
    rate: 'credentials',
    body: z.object({ email }),
  }),
  confirmEmail: endpoint({
    method: 'POST',
    path: '/api/me/email',
    summary: 'Confirm or add an e-mail by its code',
    access: 'customer',
    rate: 'credentials',
    body: z.object({ email, code: oneTimeCode }),
    response: user,
  }),
  savePushToken: endpoint({
    method: 'PUT',
    path: '/api/me/push-token',
    summary: "Set this session's Expo push token",
    access: 'customer',
    body: z.object({
      token: z
        .string()
        .max(190)
        .regex(/^Expo(nent)?PushToken\[.+\]$/),
    }),
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/api/me',
    summary: 'Delete the account',
    access: 'customer',
  }),
};
