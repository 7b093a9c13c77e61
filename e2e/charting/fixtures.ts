import type { Locator } from '@playwright/test';
import type { TestAgency } from '../../dev/testing/TestAgency';
import type { Visit, VisitStatus } from '../../src/types/api';
import { test as baseTest, expect } from '../support/fixtures';

interface ChartingFixtures {
  /** A visit that starts in ten minutes. `phone` shows it on the caregiver's Today. */
  scheduledVisit: Visit;
  /** A visit in progress. `phone` shows its chart. */
  openVisit: Visit;
}

export const test = baseTest.extend<ChartingFixtures>({
  scheduledVisit: async ({ agency, phone }, provide) => {
    const visit = await agency.createVisit();
    await phone.signIn(agency.caregiver, agency);
    await expect(phone.getText(visit.patientName)).toBeVisible();
    await provide(visit);
  },

  openVisit: async ({ agency, phone }, provide) => {
    const visit = await agency.sendClockEvent(
      await agency.createVisit(),
      'clock_in',
    );
    await phone.signIn(agency.caregiver, agency);
    await phone.tapCard(visit.patientName);
    await provide(visit);
  },
});

/** Returns the server's copy of `visit` once it has `status`. */
export async function waitForStatus(
  agency: TestAgency,
  visit: Visit,
  status: VisitStatus,
) {
  await expect
    .poll(async () => (await agency.getVisit(visit.id)).status)
    .toBe(status);
  return agency.getVisit(visit.id);
}

/** Delivers three taps before the app can render again. */
export async function tapThreeTimes(button: Locator) {
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
    element.click();
  });
}

export { expect };
