import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { createCustomer } from '../accounts';
import { hashPassword } from '../credentials';
import { addStaff } from '../staff';
import { openStore } from '../testing';
import { password } from '../testing/people';

const known = { email: 'alguien@example.com', phone: '8715550123' };
const unknown = { email: 'ninguno@example.com', phone: '8715550124' };
const sends = [...Array(5).fill(204), 429];
const tries = (status: number) => [...Array(10).fill(status), 429];

test.each([
  ['asking for a texted code', api.requestCode, sends],
  ['asking for an e-mailed code', api.requestEmailCode, sends],
  ['asking for a reset link', api.requestReset, sends],
  ['a wrong password', api.login, tries(401)],
  ['a wrong password in the back office', adminApi.login, tries(401)],
  ['a wrong code to sign in', api.loginWithCode, tries(422)],
  ['a wrong code to add a phone', api.addPhone, tries(422)],
  ['a wrong code to confirm an e-mail', api.confirmEmail, tries(422)],
])('%s is answered alike with and without an account, up to its limit', async (_what, endpoint, statuses) => {
  const store = await openStore({ env: { RATE_LIMIT_ALLOW: '' } });
  const passwordHash = await hashPassword(password);
  await createCustomer(store.db, { ...known, passwordHash }, store.clock.now());
  await addStaff(
    store.db,
    { ...known, name: 'Alguien', role: 'owner', branchId: null, active: true },
    passwordHash,
  );
  const asker = await store.customer();
  async function answersAbout(person: typeof known) {
    const answers = [];
    for (const _ of statuses) {
      const { status, headers, body } = await asker.send(endpoint, {
        body: { ...person, password: 'equivocada', code: '000000' },
      });
      answers.push({ status, body, headers: [...headers.keys()] });
    }
    return answers;
  }

  const answers = await answersAbout(known);

  expect(answers.map(({ status }) => status)).toEqual(statuses);
  expect(await answersAbout(unknown)).toEqual(answers);
});
