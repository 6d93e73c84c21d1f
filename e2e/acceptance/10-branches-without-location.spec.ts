import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';
import { phoneOf } from '../support/phone';

test('with the location denied, branches are listed by town and name under a notice', async ({
  page,
  shop,
}) => {
  const phone = phoneOf(page);
  await page.context().grantPermissions([]);
  await page.setViewportSize({ width: 390, height: 2000 });
  await page.goto('/');

  await phone.tab('Branches').click();

  await expect(phone.text('Location is not allowed, so branches are sorted by town and name.')).toBeVisible();
  const branches = await shop.guest.call(api.listBranches);
  branches.sort((a, b) => a.town.localeCompare(b.town, 'es') || a.name.localeCompare(b.name, 'es'));
  expect(branches).toHaveLength(10);
  await expect(phone.part('branch-row')).toContainText(
    branches.map(({ street, town }) => `${street}, ${town}`),
  );
  await expect(page.getByRole('region', { name: 'Map of branches' }).locator('.branch-pin')).toHaveCount(10);
  await expectAccessible(page);
});
