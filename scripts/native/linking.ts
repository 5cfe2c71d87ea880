import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readText, resolvePath, runReactNativeCli } from './project';

interface AutolinkingConfiguration {
  dependencies: Record<
    string,
    { platforms: { ios: object | null; android: object | null } }
  >;
}

export async function checkAutolinking(): Promise<string> {
  const { dependencies }: AutolinkingConfiguration = JSON.parse(
    await runReactNativeCli(['config']),
  );
  const packageNames = listNativePackages();
  for (const name of packageNames) {
    const platforms = dependencies[name]?.platforms;
    assert(platforms?.ios, `${name} is not linked on iOS`);
    assert(platforms.android, `${name} is not linked on Android`);
  }
  return `${packageNames.length} packages on both platforms`;
}

/** Returns the dependencies, other than React Native, that have a podspec. */
function listNativePackages(): string[] {
  const { dependencies } = JSON.parse(readText('package.json'));
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(resolvePath('node_modules', name)).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

export async function checkCodegen(outputDirectory: string): Promise<string> {
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const moduleProviders = readText(
    path.join(
      outputDirectory,
      'build/generated/ios/ReactCodegen/RCTModuleProviders.mm',
    ),
  );
  assert(
    !moduleProviders.includes('RNDatePickerManager'),
    'RNDatePickerManager is a module provider, which fails at launch on iOS: run `npx patch-package`',
  );
  return 'generated for both platforms';
}
