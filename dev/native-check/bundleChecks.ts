import { relative, sep } from 'node:path';
import type { ReleaseBundle } from './toolchain';

const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e'];

export function findDevelopmentModules(bundle: ReleaseBundle): string[] {
  return bundle.modulePaths
    .map(path => relative(process.cwd(), path))
    .filter(path =>
      DEVELOPMENT_DIRECTORIES.some(name => path.startsWith(name + sep)),
    )
    .map(path => `Release bundle has a development module: path="${path}"`);
}
