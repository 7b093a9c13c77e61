import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  findAutolinkingErrors,
  listNativeLibraries,
} from './autolinkingChecks';
import { findBundleErrors } from './bundleChecks';
import { PROJECT_CHECKS } from './projectChecks';
import {
  buildReleaseBundle,
  compileBytecode,
  findHermesCompiler,
  HOST,
  type Platform,
  PLATFORMS,
  readAutolinkingConfig,
  runCodegen,
} from './toolchain';

/** Bundles are only inspected, so nothing connects to this address. */
const API_URL = 'https://api.invalid';

function reportResult(checkName: string, errors: string[] = []): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) {
    console.error(`     ${error}`);
    process.exitCode = 1;
  }
}

async function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<void> {
  const bundle = await buildReleaseBundle(platform, outputDirectory, {
    PORCHNOTE_API_URL: API_URL,
  });
  reportResult(`${platform} release bundle`, findBundleErrors(bundle, API_URL));

  const compilerPath = findHermesCompiler();
  if (compilerPath) {
    await compileBytecode(compilerPath, bundle);
    reportResult(`${platform} Hermes bytecode`);
  } else {
    console.warn(
      `SKIP ${platform} Hermes bytecode: React Native ships no hermesc for host="${HOST}"`,
    );
  }
}

async function checkCleartextRefusal(outputDirectory: string): Promise<void> {
  const errors = await buildReleaseBundle('android', outputDirectory, {
    PORCHNOTE_API_URL: 'http://api.invalid',
  }).then(
    () => ['Metro built a release with an http:// address'],
    ({ message }: Error) =>
      message.includes('needs an https:// address') ? [] : [message],
  );
  reportResult('release refuses a cleartext address', errors);
}

async function runChecks(): Promise<void> {
  for (const [checkName, findErrors] of Object.entries(PROJECT_CHECKS)) {
    reportResult(checkName, findErrors(process.cwd()));
  }
  const outputDirectory = await mkdtemp(join(tmpdir(), 'porchnote-native-'));
  try {
    reportResult(
      'autolinking',
      findAutolinkingErrors(
        await readAutolinkingConfig(),
        listNativeLibraries(),
      ),
    );
    await runCodegen(outputDirectory);
    reportResult('codegen');
    await checkCleartextRefusal(outputDirectory);
    for (const platform of PLATFORMS) {
      await checkReleaseBundle(platform, outputDirectory);
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

runChecks();
