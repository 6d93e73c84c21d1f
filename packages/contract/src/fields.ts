import { maxLineQty, parsePhone } from '@ferreteria/domain';
import { z } from 'zod';

// A rule's message is a code; clients word it.

export const id = z.string().min(1).max(64);
export const byId = z.object({ id });

export const text = (max: number) => z.string().trim().min(1, 'required').max(max);

/** Blank and absent both mean null. */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .nullish()
    .transform((value) => value || null);

export const cents = z.int().min(0).max(1e13);
export const lineQty = z.int().min(1).max(maxLineQty);
export const instant = z.string().meta({ format: 'date-time' });

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254)
  .pipe(z.email('email_invalid'));

export const newPassword = z.string().min(8, 'password_short').max(200);
export const typedPassword = z.string().min(1, 'required').max(200);

export const phone = z
  .string()
  .max(40)
  .transform((typed) => parsePhone(typed) ?? '')
  .pipe(z.string().length(10, 'phone_invalid'));

export const postalCode = z
  .string()
  .max(20)
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(/^\d{5}$/, 'postal_code_invalid');

export const language = z.enum(['es', 'en']);
export type Language = z.infer<typeof language>;

export const queryInt = (min: number, max: number) =>
  z.coerce.number<number | string>().int().min(min).max(max);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
export const page = queryInt(1, 100_000).default(1);

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item) });
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({
    items: z.array(item),
    total: z
      .int()
      .describe('Exact under 5,000; a longer list may be counted only about that far past this page'),
  });

type Issue = { code?: string; origin?: string; message?: string; path: readonly PropertyKey[] };

/** A code for a failed rule: the rule's own, or `too_long`, `too_big`, `too_small` or `invalid`. */
export function fieldCode({ code, origin, message = '' }: Omit<Issue, 'path'>): string {
  if (/^[a-z_]+$/.test(message)) return message;
  if (code === 'too_big') return origin === 'string' ? 'too_long' : 'too_big';
  if (code === 'too_small') return 'too_small';
  return message.endsWith('received undefined') ? 'required' : 'invalid';
}

/** The first failed rule of each field, by dotted path. */
export function fieldCodes(issues: readonly Issue[]): Record<string, string> {
  return Object.fromEntries([...issues].reverse().map((issue) => [issue.path.join('.'), fieldCode(issue)]));
}
