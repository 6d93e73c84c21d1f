import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { distDir } from './installation';
import { providerGroups, providerSettings } from './provider-settings';
import { SetupError } from './refusal';

const addressList = (isValid: (entry: string) => boolean, error: string) =>
  z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .refine((entries) => entries.every(isValid), error);

const folder = (fallback: string) =>
  z
    .string()
    .default(fallback)
    .transform((path) => resolve(path));

const portError = 'must be a port number, from 0 to 65535';

const settings = z.object({
  PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65_535, portError).default(3000),
  HOST: z
    .string()
    .regex(/^[\w.:-]+$/, 'must be a host name or an IP address')
    .default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://tienda.example', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  DATA_DIR: folder('data'),
  DATABASE_URL: z
    .url({
      protocol: /^(mysql|mariadb)$/,
      error: 'must look like mysql://user:password@host:3306/database',
      abort: true,
    })
    .refine((url) => new URL(url).pathname.length > 1, 'must end with the name of a database')
    .optional(),
  TRUST_PROXY: addressList(
    (entry) => isIP(entry.replace(/\/\d+$/, '')) !== 0,
    "must list the proxies' IP addresses or ranges",
  ),
  RATE_LIMIT_ALLOW: addressList((entry) => isIP(entry) !== 0, 'must list IP addresses, separated by commas'),
  CORS_ORIGINS: addressList(
    (entry) => URL.canParse(entry),
    'must list origins such as http://localhost:8081',
  ),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'must be a version such as 1.2.0')
    .optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[\w.:-]+\/.*\{z\}/, 'must be a tile address with {z}, {x} and {y}')
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent'))
    .default('info'),
  WEB_DIR: folder(join(distDir, 'web')),
  ADMIN_DIR: folder(join(distDir, 'admin')),
  ...providerSettings,
});

export type Config = z.output<typeof settings>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = settings.safeParse(given);
  const problems = parsed.error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`) ?? [];
  for (const group of providerGroups) {
    const present = group.find((name) => given[name]);
    if (present)
      problems.push(
        ...group.filter((name) => !given[name]).map((name) => `${name} is needed with ${present}`),
      );
  }
  if (!parsed.success || problems.length > 0)
    throw new SetupError(`Check the settings:\n  ${problems.join('\n  ')}`);
  return parsed.data;
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
}
