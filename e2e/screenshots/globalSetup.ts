import { chromium, type FullConfig } from '@playwright/test';

import { findFreePort } from 'dev/scripts/network';
import {
  createMigratedDatabase,
  type Environment,
  runPythonModule,
} from 'dev/scripts/python';

import {
  type AccountName,
  ACCOUNTS,
  getStorageStatePath,
  isDataRequest,
} from './accounts';
import { ApiServer } from '../support/ApiServer';
import { MailServer } from '../support/MailServer';
import { startPreviewServer } from '../support/previewServer';
import { getTestEnvironment, TEMPLATE_DATABASE_NAME } from '../support/run';
import { signIn } from '../support/steps';

const DATABASE_BUILDERS = {
  demo(environment: Environment) {
    createMigratedDatabase(environment);
    runPythonModule(['seed'], environment);
  },
  empty(environment: Environment) {
    runPythonModule(
      ['database', 'create', `--template=${TEMPLATE_DATABASE_NAME}`],
      environment,
    );
  },
};

const cleanupFunctions: (() => unknown)[] = [];

/** Starts an API and a preview on a new database. Returns the preview's URL. */
async function startApp(database: keyof typeof DATABASE_BUILDERS) {
  const mailServer = new MailServer();
  await mailServer.start();
  cleanupFunctions.push(() => mailServer.stop());
  const apiPort = await findFreePort();
  const environment = getTestEnvironment(
    `${TEMPLATE_DATABASE_NAME}_${database}`,
    { apiPort, smtpPort: mailServer.port },
  );
  cleanupFunctions.push(() =>
    runPythonModule(['database', 'drop'], environment),
  );
  DATABASE_BUILDERS[database](environment);
  const apiServer = new ApiServer(apiPort, environment);
  cleanupFunctions.push(() => apiServer.stop());
  await apiServer.start();
  const previewServer = await startPreviewServer(apiServer.url);
  cleanupFunctions.push(() => previewServer.close());
  return previewServer.resolvedUrls?.local[0];
}

async function saveSessions({ projects }: FullConfig): Promise<void> {
  const urls = { demo: await startApp('demo'), empty: await startApp('empty') };
  const browser = await chromium.launch(projects[0]?.use.launchOptions);
  cleanupFunctions.push(() => browser.close());
  for (const [name, account] of Object.entries(ACCOUNTS)) {
    const page = await browser.newPage({ baseURL: urls[account.database] });
    // The saved storage must hold no cached data, which would hide a skeleton.
    await page.route(isDataRequest, route => route.abort());
    await page.goto('/');
    await signIn(page, account.email, account.password);
    const path = getStorageStatePath(name as AccountName);
    await page.context().storageState({ path });
    await page.close();
  }
}

async function stopApps(): Promise<void> {
  for (const cleanUp of cleanupFunctions.reverse()) {
    await cleanUp();
  }
}

export default async function setUpApps(config: FullConfig) {
  try {
    await saveSessions(config);
  } catch (error) {
    await stopApps();
    throw error;
  }
  return stopApps;
}
