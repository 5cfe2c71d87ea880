import { randomBytes } from 'node:crypto';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { findFreePort } from 'dev/scripts/network';
import { runPythonModule } from 'dev/scripts/python';

import { addMember, logIn, type Member, type MemberDetails } from './apiClient';
import { ApiServer } from './ApiServer';
import { MailServer } from './MailServer';
import { startPreviewServer } from './previewServer';
import { getTestEnvironment, MANAGER, TEMPLATE_DATABASE_NAME } from './run';
import { signIn } from './steps';

interface Fixtures {
  mailServer: MailServer;
  /** The real API, on a database that holds one manager and nothing else. */
  apiServer: ApiServer;
  manager: Member;
  salesperson: Member;
  createMember(details: MemberDetails): Promise<Member>;
  /** Opens the app in a new browser context, signed in if `member` is given. */
  openApp(member?: Member, options?: BrowserContextOptions): Promise<Page>;
  managerPage: Page;
  salespersonPage: Page;
}

export const test = base.extend<Fixtures>({
  mailServer: async ({}, provide) => {
    const mailServer = new MailServer();
    await mailServer.start();
    await provide(mailServer);
    await mailServer.stop();
  },

  apiServer: async ({ mailServer }, provide, testInfo) => {
    const apiPort = await findFreePort();
    const environment = getTestEnvironment(
      `${TEMPLATE_DATABASE_NAME}_${randomBytes(4).toString('hex')}`,
      { apiPort, smtpPort: mailServer.port },
    );
    runPythonModule(
      ['database', 'create', `--template=${TEMPLATE_DATABASE_NAME}`],
      environment,
    );
    const apiServer = new ApiServer(apiPort, environment);
    try {
      await apiServer.start();
      await provide(apiServer);
    } finally {
      await apiServer.stop();
      runPythonModule(['database', 'drop'], environment);
      await testInfo.attach('api.log', { body: apiServer.output });
    }
  },

  baseURL: async ({ apiServer }, provide) => {
    const previewServer = await startPreviewServer(apiServer.url);
    await provide(previewServer.resolvedUrls?.local[0]);
    await previewServer.close();
  },

  manager: async ({ apiServer }, provide) => {
    await provide(await logIn(apiServer.url, MANAGER.email));
  },

  createMember: async ({ manager, mailServer }, provide) => {
    await provide(details => addMember(manager, mailServer, details));
  },

  salesperson: async ({ createMember }, provide) => {
    await provide(
      await createMember({ name: 'Sam Rivera', email: 'sam@company.example' }),
    );
  },

  openApp: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (member, options) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto('/');
      if (member) {
        await signIn(page, member.user.email);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  managerPage: async ({ openApp, manager }, provide) => {
    await provide(await openApp(manager));
  },

  salespersonPage: async ({ openApp, salesperson }, provide) => {
    await provide(await openApp(salesperson));
  },
});

export { expect };
