import { AxiosError } from 'axios';
import { http } from '@/api/request';

export const refusal = (status, code, more = {}) => ({
  status,
  refusal: { error: { code, message: code, ...more } },
});
export const noSignal = { lost: 'ERR_NETWORK' };
export const timedOut = { lost: 'ETIMEDOUT' };

/**
 * Answers the app's requests, below its retries and refresh. `routes` maps 'GET /api/store' to a body,
 * a `refusal`, `noSignal`, `timedOut`, or a function of the call that gives one. Returns the calls made.
 */
export function fakeServer(routes) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const url = new URL(config.url);
    const call = {
      route: `${config.method.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers,
      body: config.data && JSON.parse(config.data),
    };
    calls.push(call);
    const handler = call.route in routes ? routes[call.route] : refusal(404, 'not_found');
    const answer = typeof handler === 'function' ? await handler(call) : handler;
    if (answer?.lost) throw new AxiosError('No answer', answer.lost, config);
    const response = {
      status: answer?.refusal ? answer.status : 200,
      data: answer?.refusal ?? answer,
      headers: {},
      config,
    };
    if (answer?.refusal) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, {}, response);
    return response;
  };
  return calls;
}
