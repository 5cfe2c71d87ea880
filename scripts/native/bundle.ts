import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import testLogins from 'dev/seed/logins.json';

import {
  readText,
  resolvePath,
  runCommand,
  runReactNativeCli,
} from './project';

const DEVELOPMENT_MODULE =
  /^(dev|e2e|scripts)\/|^src\/.*(\/testing\/|\.test\.)/;

const HERMESC = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles and compiles with the options of the Xcode and Gradle release builds. */
export async function checkReleaseBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): Promise<string> {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = path.join(outputDirectory, 'index.bundle.map');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentModules(sourceMapPath);
  assertNoTestLogins(bundlePath);

  await runCommand(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1_000_000;
  return `${megabytes.toFixed(2)} MB of Hermes bytecode`;
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const modulePaths = sourceMap.sources
    .map(source => path.relative(resolvePath(), source))
    .filter(modulePath => DEVELOPMENT_MODULE.test(modulePath));
  assert(
    modulePaths.length === 0,
    `The bundle contains development modules: ${modulePaths.join(', ')}`,
  );
}

function assertNoTestLogins(bundlePath: string): void {
  const bundle = readText(bundlePath);
  for (const [key, value] of Object.entries(testLogins)) {
    assert(
      !bundle.includes(value),
      `The bundle contains ${key} of dev/seed/logins.json`,
    );
  }
}
