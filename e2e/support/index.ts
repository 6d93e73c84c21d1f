import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { password, type Shop, startShop } from './shop';

export { expect, password, startShop };

export const test = base.extend<{ office: (role: string) => Promise<Page> }, { shop: Shop }>({
  shop: [
    async ({ browserName: _ }, use) => {
      const shop = await startShop();
      await use(shop);
      await shop.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ shop }, use) => use(shop.url),
  /** Opens the back office in a desktop window of its own, signed in with that role. */
  async office({ browser, shop }, use) {
    const windows = [];
    await use(async (role) => {
      const page = await (
        await browser.newContext({
          baseURL: shop.url,
          viewport: { width: 1280, height: 800 },
          hasTouch: false,
          locale: 'en-US',
        })
      ).newPage();
      windows.push(page);
      await page.goto('/admin');
      await page.getByLabel('E-mail').fill(`${role}@demo.test`);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in' }).click();
      await expect(page.getByRole('navigation')).toBeVisible();
      return page;
    });
    for (const page of windows) await page.context().close();
  },
});

export async function expectAccessible(page: Page) {
  // Halfway through a transition, colours are not the ones that people read. Spinners never end.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(
      ({ id, nodes }) =>
        `${id}: ${nodes
          .map((node) => `${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`)
          .slice(0, 3)
          .join(' | ')}`,
    ),
    page.url(),
  ).toEqual([]);
}
