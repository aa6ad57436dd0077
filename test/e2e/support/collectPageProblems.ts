import type { Page } from '@playwright/test';

/** Returns a list that receives each console error, uncaught error and request outside `origin`. */
export function collectPageProblems(page: Page, origin: string) {
  const problems: string[] = [];
  page.on('console', message => {
    if (message.type() === 'error') {
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  page.on('pageerror', error => problems.push(`Uncaught error: ${error.stack}`));
  page.on('request', request => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      problems.push(`Request to another origin: ${url}`);
    }
  });
  return problems;
}
