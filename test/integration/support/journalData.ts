import { screen } from '@testing-library/react-native';

import { createFakeFile } from '@test/fakes/fakeDocuments';

import { settleApp } from './advanceTime';
import { renderApp } from './renderApp';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export async function pressButton({ user }: RenderedApp, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name }));
  await settleApp();
}

export async function renderSettings(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressButton(app, 'Light');
  return app;
}

/** Starts a restore from the current screen, with a file that holds `text`. */
export async function pickBackupText(app: RenderedApp, text: string) {
  app.services.documents.fileToPick = createFakeFile(text);
  await pressButton(app, /^Restore a backup/);
}
