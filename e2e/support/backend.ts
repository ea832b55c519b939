import { test as baseTest, type Page } from '@playwright/test';

import type { ProjectContents } from '@/types/project.types';

import { spawnServer } from '../../server/dev/serverProcess';
import { fillFields, getField, openApp, presetPreviewOptions, tapButton } from './app';
import { runServerScript, startInbox } from './backendProcesses';
import { PHONE_CONTEXT } from './phone';

interface Account {
  email: string;
  getCode: () => string;
}

interface TestFixtures {
  /** Each test has its own email, because the server limits the codes per email. */
  account: Account;
  /** A second phone, which has its own storage and reaches the same server. */
  secondDevice: Page;
}

interface WorkerFixtures {
  databaseUrl: string;
  inbox: Awaited<ReturnType<typeof startInbox>>;
  /** The built server, on a temporary database. */
  apiUrl: string;
}

let accountCount = 0;

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  databaseUrl: [
    async ({}, provideFixture) => {
      const databaseUrl = await runServerScript('database:create');
      await provideFixture(databaseUrl);
      await runServerScript('database:drop', databaseUrl);
    },
    { scope: 'worker' },
  ],

  inbox: [
    async ({}, provideFixture) => {
      const inbox = await startInbox();
      await provideFixture(inbox);
      await inbox.stop();
    },
    { scope: 'worker' },
  ],

  apiUrl: [
    async ({ databaseUrl, inbox }, provideFixture) => {
      const server = await spawnServer(['server/dist/main.js'], {
        NODE_ENV: 'production',
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        CORS_ORIGINS: process.env.PREVIEW_URL,
      });
      await provideFixture(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  page: async ({ page, apiUrl }, provideFixture) => {
    await presetPreviewOptions(page, { apiUrl });
    await provideFixture(page);
  },

  secondDevice: async ({ browser, apiUrl }, provideFixture) => {
    const context = await browser.newContext(PHONE_CONTEXT);
    const page = await context.newPage();
    await presetPreviewOptions(page, { apiUrl });
    await provideFixture(page);
    await context.close();
  },

  account: async ({ inbox }, provideFixture) => {
    accountCount += 1;
    const email = `name${accountCount}@example.com`;
    await provideFixture({ email, getCode: () => inbox.getCode(email) });
  },
});

export function openShareScreen(page: Page, contents: ProjectContents) {
  return openApp(page, { projects: [contents], path: `/projects/${contents.project.id}/share` });
}

export async function requestCode(page: Page, { email }: Account) {
  await fillFields(page, { Email: email });
  await tapButton(page, 'Send code');
  await getField(page, '6-digit code').waitFor();
}

/** Signs in from the open Share screen. Resolves to the link's path, which app and server both serve. */
export async function createLink(page: Page, account: Account): Promise<string> {
  await tapButton(page, 'Create link');
  await requestCode(page, account);
  await fillFields(page, { '6-digit code': account.getCode() });
  await tapButton(page, 'Copy');
  await page.getByText('Link copied').waitFor();
  return new URL(await page.evaluate(() => navigator.clipboard.readText())).pathname;
}

export async function stopSharing(page: Page) {
  await tapButton(page, 'Stop sharing');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Stop sharing' }).tap();
  await page.getByText('Not shared').waitFor();
}
