import { expect } from '@playwright/test';
import { openPatientProfile } from './patientSteps';
import type { Phone } from './Phone';

const EXPORT_TIMEOUT_MS = 30_000;

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  content: Buffer;
}

/** Runs `startExport`, and returns the file that it passes to the share sheet. */
export async function captureSharedFile(
  phone: Phone,
  startExport: () => Promise<unknown>,
): Promise<ExportedFile> {
  const countSharedFiles = async () => (await phone.listSharedFiles()).length;
  const initialCount = await countSharedFiles();
  await startExport();
  await expect
    .poll(countSharedFiles, { timeout: EXPORT_TIMEOUT_MS })
    .toBe(initialCount + 1);
  const { contentBase64, ...file } = (await phone.listSharedFiles())[
    initialCount
  ]!;
  return { ...file, content: Buffer.from(contentBase64, 'base64') };
}

/** Starts on a chart's QA review. */
export function openVisitChartExport(phone: Phone) {
  return phone.tapButton(phone.t('chartPdf:title'));
}

/** Starts on a screen with the tab bar. */
export async function openPatientChartExport(
  phone: Phone,
  patientName: string,
) {
  await openPatientProfile(phone, { name: patientName });
  await phone.tapButton(phone.t('patients:profile.exportCharts'));
}

/** Starts on the chart export screen. */
export function exportChartPdf(phone: Phone): Promise<ExportedFile> {
  return captureSharedFile(phone, () =>
    phone.tapButton(phone.t('chartPdf:export')),
  );
}
