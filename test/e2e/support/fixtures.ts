import { expect, test as baseTest } from '@playwright/test';

import { type AppDriver, launchApp, type LaunchOptions } from './launchApp';
import { startPreviewServer } from './startPreviewServer';

interface TestFixtures {
  openApp(options?: LaunchOptions): Promise<AppDriver>;
}

interface WorkerFixtures {
  previewOrigin: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewOrigin: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.origin);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async openApp({ page, previewOrigin }, provide) {
    const drivers: AppDriver[] = [];
    await provide(async options => {
      const driver = await launchApp(page, previewOrigin, options);
      drivers.push(driver);
      return driver;
    });
    drivers.forEach(driver => driver.assertNoProblems());
  },
});

export { expect };
