import { test as base, expect } from '@playwright/test';

import { webBuildDir } from '../../scripts/tasks/webBuildDir';
import { serveBuild } from './server';

interface TestFixtures {
  /** Console and page errors so far. A test that expects one checks it and takes it out. */
  pageErrors: string[];
}

export const test = base.extend<TestFixtures, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const server = await serveBuild(webBuildDir);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text());
      });
      await provide(errors);
      expect(errors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
