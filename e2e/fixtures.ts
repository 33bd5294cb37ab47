import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createDiver, type TestDiver} from '../testing/divers';
import {mailedLink} from '../testing/mail';
import {spawnServer} from '../testing/serverProcess';

export {expect};

interface Server {
  url: string;
  dataDir: string;
  /** Waits for the newest link to `path` that was mailed to an address. */
  mailedLink(address: string, path: string): Promise<string>;
}

/** A diver signed in on a browser of their own. */
export type BrowserDiver = TestDiver & {
  page: Page;
  setOffline(offline: boolean): Promise<void>;
};

interface Fixtures {
  /** Takes a display name for a new account, or an existing diver for a second device. */
  openDiver(who?: string | TestDiver, path?: string): Promise<BrowserDiver>;
  /** A new account with only an API client, which is quicker. */
  apiDiver(name?: string): Promise<TestDiver>;
  diver: BrowserDiver;
}

interface WorkerFixtures {
  /** Further settings for the server: `test.use({serverEnv: {...}})`. */
  serverEnv: Record<string, string>;
  server: Server;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverEnv: [{}, {scope: 'worker', option: true}],

  server: [
    async ({serverEnv}, provide) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'dive-log-e2e-'));
      const {url, stop} = await spawnServer({
        DATA_DIR: dataDir,
        DATABASE_URL: 'memory',
        ...serverEnv,
      });
      await provide({
        url,
        dataDir,
        mailedLink: async (address, path) =>
          (await mailedLink(dataDir, address, path)).href,
      });
      await stop();
      rmSync(dataDir, {recursive: true, force: true});
    },
    {scope: 'worker', timeout: 180_000},
  ],

  baseURL: ({server}, provide) => provide(server.url),

  apiDiver: ({server}, provide) =>
    provide(name => createDiver(server.url, name)),

  openDiver: async ({browser, server, apiDiver}, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaught: string[] = [];
    await provide(async (who, path = '/') => {
      const diver = typeof who === 'object' ? who : await apiDiver(who);
      const localStorage = [
        {name: 'session', value: JSON.stringify(diver.savedSession)},
      ];
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: {
          cookies: [],
          origins: [{origin: server.url, localStorage}],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error =>
        uncaught.push(error.stack ?? error.message),
      );
      await page.goto(path);
      return {
        ...diver,
        page,
        setOffline: offline => context.setOffline(offline),
      };
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaught, 'uncaught errors in the app').toEqual([]);
  },

  diver: async ({openDiver}, provide) => provide(await openDiver()),
});

/** Screens below the one in front stay in the page, hidden; this skips them. */
export const shownText = (page: Page, text: string | RegExp, exact = false) =>
  page.getByText(text, {exact}).filter({visible: true});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', {name, exact: true});

export const openTab = (page: Page, name: string) =>
  page
    .getByRole('tab', {name: new RegExp(`^${name}`)})
    .last()
    .click();
