import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  path: string;
  code: string;
  /** The absolute path of each module in the bundle. */
  modulePaths: string[];
}

/** The part of `react-native config` that Gradle and CocoaPods link libraries from. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const CLI_PATH = 'node_modules/react-native/cli.js';

/** React Native ships `hermesc` for these hosts only. */
const HERMESC_PATHS_BY_HOST: Record<string, string> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

export const HOST = `${process.platform}-${process.arch}`;

const executeFile = promisify(execFile);

export async function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
  environment: Record<string, string>,
): Promise<ReleaseBundle> {
  const path = join(outputDirectory, `${platform}.bundle`);
  await executeFile(
    process.execPath,
    [
      CLI_PATH,
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${path}`,
      `--sourcemap-output=${path}.map`,
    ],
    { env: { ...process.env, ...environment } },
  );
  return {
    path,
    code: await readFile(path, 'utf8'),
    modulePaths: JSON.parse(await readFile(`${path}.map`, 'utf8')).sources,
  };
}

/** Returns null if `hermesc` cannot run on this host. */
export function findHermesCompiler(): string | null {
  const path = HERMESC_PATHS_BY_HOST[HOST];
  return path ? `node_modules/hermes-compiler/hermesc/${path}` : null;
}

export async function compileBytecode(
  compilerPath: string,
  bundle: ReleaseBundle,
): Promise<void> {
  await executeFile(compilerPath, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bundle.path}.hbc`,
    bundle.path,
  ]);
}

export async function readAutolinkingConfig(): Promise<AutolinkingConfig> {
  const { stdout } = await executeFile(process.execPath, [CLI_PATH, 'config']);
  return JSON.parse(stdout);
}

/** Generates every library's native interfaces for both platforms. */
export async function runCodegen(outputDirectory: string): Promise<void> {
  await executeFile(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
}
