import { api } from '@ferreteria/contract';
import { signIn, signOut } from '@/state/session';
import { fakeServer, noSignal, refusal, timedOut } from '@/testing/fake-server';
import { startStore } from '@/testing/render';
import { aBranch, aSession } from '@/testing/samples';
import { appVersion } from './app-version';
import { request } from './request';
import { readTokens } from './tokens';

const renewed = aSession('u1', 2);
const onlyRenewed = ({ headers }) =>
  headers.Authorization === 'Bearer access-2' ? renewed.user : refusal(401, 'unauthorized');
const refreshes = (calls) => calls.filter(({ route }) => route === 'POST /api/auth/refresh');

async function signedIn() {
  const store = await startStore();
  await store.dispatch(signIn(aSession()));
  return store;
}

test('five calls refused together share one refresh, and all succeed', async () => {
  await signedIn();
  const calls = fakeServer({ 'GET /api/me': onlyRenewed, 'POST /api/auth/refresh': renewed });

  const users = await Promise.all([1, 2, 3, 4, 5].map(() => request(api.getMe, {})));

  expect(users).toEqual(Array(5).fill(renewed.user));
  expect(refreshes(calls)).toHaveLength(1);
  expect(await readTokens()).toMatchObject({ accessToken: 'access-2', refreshToken: 'refresh-2' });
});

test('a refusal that arrives after the refresh uses the new token without another', async () => {
  await signedIn();
  let release = () => {};
  const held = new Promise((resolve) => {
    release = resolve;
  });
  const calls = fakeServer({
    'GET /api/me': onlyRenewed,
    'GET /api/job-lists': (call) =>
      held.then(() => (onlyRenewed(call).refusal ? onlyRenewed(call) : { items: [] })),
    'POST /api/auth/refresh': renewed,
  });

  const slow = request(api.listJobLists, {});
  await request(api.getMe, {});
  release();

  expect(await slow).toEqual({ items: [] });
  expect(refreshes(calls)).toHaveLength(1);
});

test.each([
  ['offline', noSignal],
  ['timeout', timedOut],
  ['server', refusal(503, 'unavailable')],
])('the session survives a refresh that ends as %s', async (kind, failure) => {
  const store = await signedIn();
  const answers = [failure, renewed];
  const calls = fakeServer({ 'GET /api/me': onlyRenewed, 'POST /api/auth/refresh': () => answers.shift() });

  await expect(request(api.getMe, {})).rejects.toEqual({ kind });
  expect(store.getState().session.user).not.toBeNull();

  expect(await request(api.getMe, {})).toEqual(renewed.user);
  expect(refreshes(calls).map(({ body }) => body.refreshToken)).toEqual(['refresh-1', 'refresh-1']);
});

test('a refresh that the server refuses signs out', async () => {
  const store = await signedIn();
  fakeServer({ 'GET /api/me': onlyRenewed, 'POST /api/auth/refresh': refusal(401, 'unauthorized') });

  await expect(request(api.getMe, {})).rejects.toMatchObject({ code: 'unauthorized' });

  expect(store.getState().session.user).toBeNull();
  expect(await readTokens()).toBeNull();
});

test('signing out during a refresh is not undone by its reply', async () => {
  const store = await signedIn();
  fakeServer({
    'GET /api/me': onlyRenewed,
    'POST /api/auth/refresh': () => store.dispatch(signOut()).then(() => renewed),
  });

  await expect(request(api.getMe, {})).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await readTokens()).toBeNull();
});

test("one customer's call is never resent as the next one to sign in", async () => {
  const store = await signedIn();
  const calls = fakeServer({
    'DELETE /api/me': async () => {
      await store.dispatch(signOut());
      await store.dispatch(signIn(aSession('u2', 9)));
      return refusal(401, 'unauthorized');
    },
  });

  await expect(request(api.deleteMe, {})).rejects.toMatchObject({ code: 'unauthorized' });

  expect(calls.filter(({ route }) => route === 'DELETE /api/me')).toHaveLength(1);
  expect(store.getState().session.user.id).toBe('u2');
});

test('a GET is tried three times, a POST and a refused GET once', async () => {
  const answers = [noSignal, refusal(500, 'internal'), [aBranch()]];
  const calls = fakeServer({
    'GET /api/branches': () => answers.shift(),
    'GET /api/categories': timedOut,
    'POST /api/product-lookups': noSignal,
  });

  expect(await request(api.listBranches, {})).toEqual([aBranch()]);
  await expect(request(api.listCategories, {})).rejects.toEqual({ kind: 'timeout' });
  await expect(request(api.lookUpProducts, { body: { productIds: [] } })).rejects.toEqual({
    kind: 'offline',
  });
  await expect(request(api.getStore, {})).rejects.toMatchObject({ kind: 'refused', code: 'not_found' });

  expect(calls.map(({ route }) => route.split('/').pop())).toEqual([
    ...Array(3).fill('branches'),
    ...Array(3).fill('categories'),
    'product-lookups',
    'store',
  ]);
});

test("a Wi-Fi portal's page is a problem, not data", async () => {
  fakeServer({ 'GET /api/branches': '<html>Accept the terms</html>' });

  await expect(request(api.listBranches, {})).rejects.toEqual({ kind: 'server' });
});

test('the app sends its version, and learns when that is too old', async () => {
  const store = await startStore();
  const calls = fakeServer({ 'GET /api/store': refusal(426, 'app_too_old') });

  await expect(request(api.getStore, {})).rejects.toMatchObject({ code: 'app_too_old' });

  expect(calls[0].headers['X-App-Version']).toBe(appVersion);
  expect(store.getState().session.appTooOld).toBe(true);
});
