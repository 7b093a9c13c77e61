import { resolve } from 'node:path';
import { validateReleaseSettings } from '../../buildSettings';
import accounts from '../demo/users.json';
import { findAutolinkingErrors } from './autolinkingChecks';
import { findBundleErrors } from './bundleChecks';

const API_URL = 'https://api.invalid';

function findErrors({ code = '', modulePath = 'src/api/transport.ts' }) {
  return findBundleErrors(
    { code: `"${API_URL}";${code}`, modulePaths: [resolve(modulePath)] },
    API_URL,
  );
}

describe('release bundle', () => {
  test("accepts a library's own dev directory", () => {
    expect(findErrors({ modulePath: 'node_modules/a/dev/b.js' })).toEqual([]);
  });

  test('rejects a development module', () => {
    expect(findErrors({ modulePath: 'dev/services/FakePush.ts' })).toEqual([
      expect.stringContaining('FakePush.ts'),
    ]);
  });

  test.each([accounts.password, accounts.users[0].email])(
    'rejects the test login %s',
    code => {
      expect(findErrors({ code })).toEqual([
        expect.stringContaining('test login'),
      ]);
    },
  );

  test("rejects an earlier build's server address", () => {
    const bundle = { code: '"https://earlier.invalid"', modulePaths: [] };

    expect(findBundleErrors(bundle, API_URL)).toEqual([
      expect.stringContaining(API_URL),
    ]);
  });
});

describe('release settings', () => {
  test.each(['', 'http://api.invalid', 'api.invalid', 'https://'])(
    'rejects the server address "%s"',
    url => {
      expect(() => validateReleaseSettings({ PORCHNOTE_API_URL: url })).toThrow(
        `PORCHNOTE_API_URL="${url}"`,
      );
    },
  );

  test('rejects a cleartext Sentry DSN', () => {
    const settings = {
      PORCHNOTE_API_URL: API_URL,
      PORCHNOTE_SENTRY_DSN: 'http://key@sentry.invalid/1',
    };

    expect(() => validateReleaseSettings(settings)).toThrow('SENTRY_DSN');
  });
});

test('rejects a library that one platform does not autolink', () => {
  const config = {
    dependencies: { camera: { platforms: { android: {}, ios: null } } },
  };

  expect(findAutolinkingErrors(config, ['camera'])).toEqual([
    'Library is not autolinked: name="camera", platform="ios"',
  ]);
});
