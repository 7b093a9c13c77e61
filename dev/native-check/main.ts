import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  findAutolinkingErrors,
  listNativeLibraries,
} from './autolinkingChecks';
import { findDevelopmentModules } from './bundleChecks';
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
    PORCHNOTE_API_URL: 'https://api.invalid',
  });
  reportResult(`${platform} release bundle`, findDevelopmentModules(bundle));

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

async function runChecks(): Promise<void> {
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
    for (const platform of PLATFORMS) {
      await checkReleaseBundle(platform, outputDirectory);
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

runChecks();
