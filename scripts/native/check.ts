/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './androidProject';
import { checkReleaseBundle } from './bundle';
import { checkIosProject } from './iosProject';
import { checkAutolinking, checkCodegen } from './linking';

/** Returns a summary, or throws when the check fails. */
type Check = (outputDirectory: string) => string | Promise<string>;

const CHECKS: Record<string, Check> = {
  'iOS project': checkIosProject,
  'Android project': checkAndroidProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'iOS bundle': directory => checkReleaseBundle('ios', directory),
  'Android bundle': directory => checkReleaseBundle('android', directory),
};

async function runCheck(name: string, check: Check): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fieldtally-'));
  try {
    console.log(`PASS ${name}: ${await check(outputDirectory)}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error}`);
    process.exitCode = 1;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  void runCheck(name, check);
}
