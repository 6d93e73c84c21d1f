import { api, type Endpoint, type Input, type Output, urlOf } from '@ferreteria/contract';
import axios from 'axios';
import axiosRetry from 'axios-retry';
import { absoluteUrl } from './absolute-url';
import { appVersion } from './app-version';
import { codeOf, type Problem, problemOf } from './problem';
import { forgetTokens, readTokens, saveTokens, type Tokens } from './tokens';
import { announce } from './verdicts';

export const http = axios.create({
  timeout: 10_000,
  headers: { 'X-App-Version': appVersion },
  transitional: { clarifyTimeoutError: true },
});

axiosRetry(http, {
  retries: 2,
  shouldResetTimeout: true,
  retryDelay: (retry) => retry * 300,
  retryCondition: (error) =>
    error.config?.method === 'get' && !axios.isCancel(error) && (error.response?.status ?? 500) >= 500,
});

type Values = Record<string, unknown>;
type Parts = { params?: Values; query?: Values; headers?: Values; body?: unknown };
type Options = { signal?: AbortSignal };
type Answer<E extends Endpoint> = E extends { download: true } ? ArrayBuffer : Output<E>;

/** Calls one of the contract's endpoints, and throws a `Problem` when that fails. */
export function request<E extends Endpoint>(
  target: E,
  input: Input<E>,
  options?: Options,
): Promise<Answer<E>>;
export async function request(target: Endpoint, parts: Parts, options: Options = {}): Promise<unknown> {
  try {
    const tokens = target.access === 'customer' ? await currentTokens() : null;
    try {
      return await send(target, parts, tokens, options);
    } catch (error) {
      if (!tokens || codeOf(error) !== 'unauthorized') throw error;
      const fresh = await renewed(tokens);
      // Another person may have signed in meanwhile.
      if (fresh.userId !== tokens.userId) throw error;
      return await send(target, parts, fresh, options);
    }
  } catch (error) {
    if (codeOf(error) === 'app_too_old') announce('appTooOld');
    throw problemOf(error);
  }
}

async function send(target: Endpoint, parts: Parts, tokens: Tokens | null, { signal }: Options) {
  const headers = Object.entries(parts.headers ?? {}).map(([name, value]) => [name, String(value)]);
  if (tokens) headers.push(['Authorization', `Bearer ${tokens.accessToken}`]);
  const { data } = await http.request<unknown>({
    method: target.method,
    url: absoluteUrl(urlOf(target, parts)),
    data: parts.body,
    // Android's client gives a POST without a body a form's content type, which the server refuses.
    headers: { ...Object.fromEntries(headers), 'Content-Type': parts.body ? 'application/json' : false },
    responseType: target.download ? 'arraybuffer' : 'json',
    signal,
  });
  return target.download ? data : target.response?.parse(data);
}

const signedOut: Problem = { kind: 'refused', status: 401, code: 'unauthorized' };

async function currentTokens(): Promise<Tokens> {
  const tokens = await readTokens();
  if (tokens) return tokens;
  announce('sessionEnded');
  throw signedOut;
}

let renewal: Promise<Tokens> | null = null;

/** Calls that were refused together share one refresh. */
function renewed(refused: Tokens): Promise<Tokens> {
  renewal ??= refresh(refused).finally(() => {
    renewal = null;
  });
  return renewal;
}

async function refresh(refused: Tokens): Promise<Tokens> {
  const current = await currentTokens();
  if (current.accessToken !== refused.accessToken) return current;
  const { refreshToken } = current;
  const fresh = await request(api.refresh, { body: { refreshToken } }).catch((error: unknown) => {
    // Only the server's own refusal ends a session. After a lost reply the same token works again.
    if (codeOf(error) === 'unauthorized') return null;
    throw error;
  });
  // Someone signed out, or in, while the refresh was on its way.
  if ((await readTokens())?.refreshToken !== refreshToken) return currentTokens();
  await (fresh ? saveTokens(fresh) : forgetTokens());
  return currentTokens();
}
