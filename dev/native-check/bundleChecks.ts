import { relative, sep } from 'node:path';
import accounts from '../demo/users.json';
import type { ReleaseBundle } from './toolchain';

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e'];

const TEST_CREDENTIALS = [
  accounts.password,
  ...accounts.users.map(user => user.email),
];

type BundleContent = Pick<ReleaseBundle, 'code' | 'modulePaths'>;

function findDevelopmentModules({ modulePaths }: BundleContent): string[] {
  return modulePaths
    .map(path => relative(process.cwd(), path))
    .filter(path =>
      DEVELOPMENT_DIRECTORIES.some(name => path.startsWith(name + sep)),
    )
    .map(path => `Release bundle has a development module: path="${path}"`);
}

function findTestLogins({ code }: BundleContent): string[] {
  return TEST_CREDENTIALS.filter(text => code.includes(text)).map(
    text => `Release bundle has a test login: text="${text}"`,
  );
}

export function findBundleErrors(
  bundle: BundleContent,
  apiUrl: string,
): string[] {
  return [
    ...findDevelopmentModules(bundle),
    ...findTestLogins(bundle),
    ...(bundle.code.includes(apiUrl)
      ? []
      : [`Release bundle lacks its server address: apiUrl="${apiUrl}"`]),
  ];
}
