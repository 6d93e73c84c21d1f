import { user } from '@ferreteria/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { appVersion } from '@/api/app-version';
import { cartLine } from './cart';
import { preferences, preferencesSlice } from './preferences';
import { reducer, type State } from './reducer';
import { packQueries, savedQueries } from './saved-queries';

// Two records: what cannot be fetched again, and the caches, which are bounded and give way to it.
const essentialsKey = 'ferreteria.essentials';
const cachesKey = 'ferreteria.caches';

/** Android's storage cannot read a record past 2 MB. */
export const maxCacheChars = { publicCache: 600_000, privateCache: 250_000 };

// Each part falls back alone, so that damage to one does not cost the others.
const essentials = z.object({
  version: z.literal(1),
  user: user.nullable().catch(null),
  cart: z.array(cartLine.nullable().catch(null)).catch([]),
  preferences: preferences.catch(preferencesSlice.getInitialState()),
  privateValues: z.record(z.string(), z.unknown()).catch({}),
});

const caches = z.object({
  appVersion: z.literal(appVersion),
  userId: z.string().nullable(),
  publicCache: savedQueries,
  privateCache: savedQueries,
});

async function read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return undefined;
  }
}

export async function restoreState(): Promise<State> {
  const [saved, cached] = await Promise.all([read(essentialsKey, essentials), read(cachesKey, caches)]);
  const blank = reducer(undefined, { type: 'restore' });
  const isSameCustomer = saved?.user && cached?.userId === saved.user.id;
  return {
    ...blank,
    session: { ...blank.session, user: saved?.user ?? null },
    cart: saved?.cart.filter((line) => line !== null) ?? [],
    preferences: saved?.preferences ?? blank.preferences,
    privateValues: saved?.user ? saved.privateValues : {},
    publicCache: { ...blank.publicCache, queries: cached?.publicCache ?? {} },
    privateCache: { ...blank.privateCache, queries: isSameCustomer ? cached.privateCache : {} },
  };
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** In order, so that a slow or repeated write never lands on top of a newer one. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const written = lastWrite.then(write);
  lastWrite = written.catch(() => {});
  return written;
}

export function saveEssentials({ session, cart, preferences, privateValues }: State): Promise<void> {
  const json = JSON.stringify({ version: 1, user: session.user, cart, preferences, privateValues });
  return inTurn(async () => {
    try {
      await AsyncStorage.setItem(essentialsKey, json);
    } catch {
      await AsyncStorage.removeItem(cachesKey);
      await AsyncStorage.setItem(essentialsKey, json);
    }
  });
}

export function saveCaches({ session, publicCache, privateCache }: State): Promise<void> {
  const userId = session.user?.id ?? null;
  const json = `{"appVersion":${JSON.stringify(appVersion)},"userId":${JSON.stringify(userId)},
    "publicCache":${packQueries(publicCache.queries, maxCacheChars.publicCache)},
    "privateCache":${packQueries(userId ? privateCache.queries : {}, maxCacheChars.privateCache)}}`;
  return inTurn(() => AsyncStorage.setItem(cachesKey, json).catch(() => AsyncStorage.removeItem(cachesKey)));
}
