import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { serve } from './serve';
import { watch } from './watch';

export { expect };

export const test = base.extend({
  /** `app` is the production build, and `dev` the one with stand-ins. */
  build: ['app', { option: true }],
  /** Matches the console lines that a test provokes on purpose. */
  expectedConsole: [/$^/, { option: true }],

  /** By default the server that all tests share, which has no ads. */
  apiUrl: process.env.SHARED_API_URL ?? '',

  async baseURL({ build, apiUrl }, provide) {
    const site = await serve(build, build, apiUrl);
    await provide(site.url);
    site.close();
  },

  /** The app, open on Projects. Any other warning or error in its console fails the test, as does a stray request. */
  async app({ page, baseURL, expectedConsole }, provide) {
    const complaints = watch(page.context(), baseURL);
    const app = new AppPage(page);
    await app.open();
    await provide(app);
    expect(complaints.filter((line) => !expectedConsole.test(line))).toEqual([]);
  },
});
