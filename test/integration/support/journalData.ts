import { createFakeFile } from '@test/fakes/fakeDocuments';

import { pressButton } from './pressControl';
import { renderApp } from './renderApp';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export async function renderSettings(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton('Light');
  return app;
}

/** Starts a restore from the current screen, with a file that holds `text`. */
export async function pickBackupText(app: RenderedApp, text: string) {
  app.services.documents.fileToPick = createFakeFile(text);
  await pressButton(/^Restore a backup/);
}
