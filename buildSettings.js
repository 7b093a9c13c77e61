const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const SETTINGS_PATH = join(__dirname, 'phone.env');

/** The environment variables that Babel inlines into the bundle. */
const SETTING_NAMES = [
  'PORCHNOTE_API_URL',
  'PORCHNOTE_SENTRY_DSN',
  'PORCHNOTE_GOOGLE_MAPS_API_KEY',
];

/** Reads each setting from the environment, or else from `phone.env`: an IDE does not inherit a shell's variables. */
function readBuildSettings() {
  const fileValues = existsSync(SETTINGS_PATH)
    ? parseEnv(readFileSync(SETTINGS_PATH, 'utf8'))
    : {};
  return Object.fromEntries(
    SETTING_NAMES.map(name => [
      name,
      (process.env[name] ?? fileValues[name] ?? '').trim(),
    ]),
  );
}

function requireHttpsUrl(name, value) {
  if (!value.startsWith('https://') || !URL.canParse(value)) {
    throw new Error(
      `A release build needs an https:// address: ${name}="${value}". See docs/phone-build.md.`,
    );
  }
}

function validateReleaseSettings(settings) {
  requireHttpsUrl('PORCHNOTE_API_URL', settings.PORCHNOTE_API_URL);
  if (settings.PORCHNOTE_SENTRY_DSN) {
    requireHttpsUrl('PORCHNOTE_SENTRY_DSN', settings.PORCHNOTE_SENTRY_DSN);
  }
}

module.exports = { SETTING_NAMES, readBuildSettings, validateReleaseSettings };
