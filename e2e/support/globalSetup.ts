import { rmSync } from 'node:fs';

import { build } from 'vite';

import { createMigratedDatabase, runPythonModule } from 'dev/scripts/python';

import {
  BUILD_DIRECTORY,
  getTestEnvironment,
  MANAGER,
  PASSWORD,
  RUN_DIRECTORY,
  TEMPLATE_DATABASE_NAME,
  VITE_CONFIG_PATH,
} from './run';

const TEMPLATE_ENVIRONMENT = getTestEnvironment(TEMPLATE_DATABASE_NAME);

function createTemplateDatabase(): void {
  createMigratedDatabase(TEMPLATE_ENVIRONMENT);
  runPythonModule(
    [
      'fieldtally.cli',
      'create-manager',
      `--email=${MANAGER.email}`,
      `--name=${MANAGER.name}`,
      '--password-stdin',
    ],
    TEMPLATE_ENVIRONMENT,
    PASSWORD,
  );
}

function tearDownRun(): void {
  rmSync(RUN_DIRECTORY, { recursive: true, force: true });
  runPythonModule(['database', 'drop'], TEMPLATE_ENVIRONMENT);
}

export default async function setUpRun(): Promise<() => void> {
  try {
    createTemplateDatabase();
    await build({
      configFile: VITE_CONFIG_PATH,
      logLevel: 'error',
      build: { outDir: BUILD_DIRECTORY, minify: false },
    });
  } catch (error) {
    tearDownRun();
    throw error;
  }
  return tearDownRun;
}
