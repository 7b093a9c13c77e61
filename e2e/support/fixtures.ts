import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
} from '@playwright/test';
import type { TestServer } from '../../dev/stack/testServer';
import { TestAgency } from '../../dev/testing/TestAgency';
import { Phone } from './Phone';

interface Fixtures {
  server: TestServer;
  /** A new organisation where it is about noon, so that visits around the current time fall on one day. */
  agency: TestAgency;
  /** Opens the app on another phone. */
  openPhone(options?: BrowserContextOptions): Promise<Phone>;
  phone: Phone;
}

function getTestStack(): { server: TestServer; previewUrl: string } {
  return JSON.parse(process.env.E2E_STACK!);
}

/** Returns a fixed-offset zone in which it is now between 12:00 and 13:00. `Etc/GMT+5` is UTC−5. */
export function getNoonTimeZone(): string {
  const hoursPastNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.
  server: ({}, provide) => provide(getTestStack().server),

  agency: async ({ server }, provide) =>
    provide(
      await TestAgency.create(server, 'Maple Home Care', getNoonTimeZone()),
    ),

  openPhone: async ({ browser, locale }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(getTestStack().previewUrl);
      return new Phone(page, options.locale ?? locale ?? 'en');
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});

export { expect };
