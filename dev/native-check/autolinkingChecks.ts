import { existsSync, readFileSync } from 'node:fs';
import { type AutolinkingConfig, PLATFORMS } from './toolchain';

/** Returns the dependencies that contain native code. */
export function listNativeLibraries(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(name =>
    PLATFORMS.every(platform => existsSync(`node_modules/${name}/${platform}`)),
  );
}

export function findAutolinkingErrors(
  config: AutolinkingConfig,
  libraryNames: string[],
): string[] {
  return libraryNames.flatMap(name =>
    PLATFORMS.filter(
      platform => !config.dependencies[name]?.platforms[platform],
    ).map(
      platform =>
        `Library is not autolinked: name="${name}", platform="${platform}"`,
    ),
  );
}
