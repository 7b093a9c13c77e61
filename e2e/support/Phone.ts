import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceSettings } from '../../dev/services/FakeDevice';
import { TEST_PASSWORD } from '../../dev/testing/TestAgency';
import { createI18n } from '../../src/i18n/createI18n';

type Label = string | RegExp;

/** Drives the app in one browser context. Locators match whole labels, and only on the visible screen. */
export class Phone {
  /** Translates a key such as `account:signIn.submit` into this phone's language. */
  readonly t: (key: string, values?: object) => string;

  constructor(
    readonly page: Page,
    languageTag: string,
  ) {
    this.t = createI18n(languageTag).t as Phone['t'];
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: Label): Locator {
    return this.page
      .getByRole(role, { name, exact: true })
      .filter({ visible: true });
  }

  getButton(name: Label): Locator {
    return this.getByRole('button', name);
  }

  getText(text: Label): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getField(label: Label): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Taps the last match, which is the one in the topmost sheet. */
  async tapButton(name: Label) {
    await this.getButton(name).last().click();
  }

  /** Taps the first card or row that contains `text`. */
  async tapCard(text: Label) {
    await this.page
      .getByRole('button')
      .filter({ hasText: text, visible: true })
      .first()
      .click();
  }

  /** Taps the radio row whose title is `label`, in the topmost sheet. */
  async selectOption(label: string) {
    await this.page
      .getByRole('radio')
      .filter({
        has: this.page.getByText(label, { exact: true }),
        visible: true,
      })
      .last()
      .click();
  }

  /** `name` is a route name of `TabRouteParams`. */
  async openTab(name: string) {
    await this.getByRole('tab', this.t(`tabs.${name}`)).click();
  }

  /** `routeName` is an entry of the manager's More tab. */
  async openMenuEntry(routeName: string) {
    await this.openTab('More');
    await this.tapButton(this.t(`menu.${routeName}`));
  }

  async goBack() {
    await this.tapButton(this.t('actions.back'));
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateTime(label: string, value: string) {
    await this.page
      .getByRole('button', { name: `${label}: ` })
      .filter({ visible: true })
      .click();
    await this.page.getByTestId('date-picker-input').fill(value);
    await this.tapButton(this.t('actions.done'));
  }

  async submitCredentials(email: string, password = TEST_PASSWORD) {
    await this.getField(this.t('account:fields.email')).fill(email);
    await this.getField(this.t('account:fields.password')).fill(password);
    await this.tapButton(this.t('account:signIn.submit'));
  }

  /** Signs in, picks the organisation and waits for the home screen. */
  async signIn(user: { email: string }, organisation: { name: string }) {
    await this.submitCredentials(user.email);
    await this.tapCard(organisation.name);
    await expect(this.page.getByRole('tab').first()).toBeVisible();
  }

  /** Ends the app's process and starts it again. The app is locked afterwards. */
  async restartApp() {
    await this.page.reload();
  }

  async unlockApp(password = TEST_PASSWORD) {
    await this.getField(this.t('account:fields.password')).fill(password);
    await this.tapButton(this.t('account:unlock.submit'));
    await expect(this.getButton(this.t('account:unlock.submit'))).toBeHidden();
    const declinePinButton = this.getButton(this.t('account:pinOffer.decline'));
    if (await declinePinButton.isVisible()) {
      await declinePinButton.click();
    }
  }

  async updateDevice(changes: Partial<DeviceSettings>) {
    await this.page.evaluate(
      settings => window.porchnotePreview!.device.updateSettings(settings),
      changes,
    );
  }

  async setAppActive(isActive: boolean) {
    await this.page.evaluate(
      value => window.porchnotePreview!.device.activityChanges.emit(value),
      isActive,
    );
  }

  listOpenedUrls() {
    return this.page.evaluate(() => window.porchnotePreview!.device.openedUrls);
  }

  listSharedFiles() {
    return this.page.evaluate(() =>
      window.porchnotePreview!.device.sharedFiles.getValue(),
    );
  }

  /** Accepts the next confirmation dialog. Without this call, a dialog is cancelled. */
  acceptNextDialog() {
    this.page.once('dialog', dialog => dialog.accept());
  }
}
