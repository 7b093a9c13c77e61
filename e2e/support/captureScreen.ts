import { AxeBuilder } from '@axe-core/playwright';
import { failRequests } from './failRequests';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';

export const LONG_PATIENT_NAME = {
  firstName: 'María de los Ángeles',
  lastName: 'Featherstonehaugh-Villaseñor',
};
export const LONG_STAFF_NAME = 'Oluwadamilola Vandenberghe-Castellanos';

const AXE_CATEGORIES = [
  'cat.color',
  'cat.name-role-value',
  'cat.aria',
  'cat.forms',
  'cat.text-alternatives',
];

/** Saves `screenshots/<language>-<width>/<name>.png`, and checks the screen's contrast, names and roles. */
export async function captureScreen({ page }: Phone, name: string) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(AXE_CATEGORIES)
    .disableRules('color-contrast-enhanced')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(findings, `Accessibility violations on ${name}`).toEqual([]);
}

/** Captures the screen once it shows the translation `textKey`. */
export async function captureWithText(
  phone: Phone,
  textKey: string,
  name: string,
) {
  await expect(phone.getText(phone.t(textKey)).first()).toBeVisible();
  await captureScreen(phone, name);
}

/** Scrolls the translation `textKey` to the top, and captures the screen. */
export async function captureSection(
  phone: Phone,
  textKey: string,
  name: string,
) {
  await phone
    .getText(phone.t(textKey))
    .last()
    .evaluate(element => element.scrollIntoView());
  await captureScreen(phone, name);
}

/**
 * Captures the error and offline states of a screen that has not loaded before, and then lets it load.
 * `urlPattern` matches the requests that fail meanwhile.
 */
export async function captureLoadFailures(
  phone: Phone,
  name: string,
  openScreen: () => Promise<unknown>,
  urlPattern = '**/api/**',
) {
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
  await failRequests(phone, urlPattern);
  await openScreen();
  await captureWithText(phone, 'loadFailed', `${name}-error`);

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.page.unroute(urlPattern);
  await phone.tapButton(phone.t('actions.retry'));
  await captureWithText(phone, 'offlineTitle', `${name}-offline`);

  await phone.updateDevice({ isAirplaneMode: false });
  await expect(phone.getText(phone.t('offlineTitle'))).toBeHidden();
}
