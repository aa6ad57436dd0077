import { TEN_WRAPPERS } from '@test/fixtures/weekWrappers';

import { pressButton } from './pressControl';
import { renderApp } from './renderApp';

/** Opens the pack of January 11 to 17, which by default holds `TEN_WRAPPERS`, a week later. */
export async function openPackDetail(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    journal: { packs: [{ weekStart: '2027-01-11', wrappers: TEN_WRAPPERS }] },
    now: '2027-01-20T10:00',
    ...options,
  });

  await pressButton('Drawer');
  await pressButton(/^11 – 17 Jan/);
  return app;
}
