import { screen } from '@testing-library/react-native';

import { COMPLETE_JOURNAL, createBackupText } from '@test/setup/backupSamples';

import { pickBackupText, renderSettings } from './support/journalData';
import { pressButton } from './support/pressControl';
import { renderApp } from './support/renderApp';

const BACKUP_TEXT = createBackupText();

async function openPreview(journal = {}) {
  const app = await renderSettings({ journal });
  await pickBackupText(app, BACKUP_TEXT);
  return app;
}

describe('on a fresh install', () => {
  async function restoreFromOnboarding() {
    const app = await renderApp();
    await pickBackupText(app, BACKUP_TEXT);
    await pressButton('Restore');
    return app;
  }

  test('the result outlives the onboarding screen', async () => {
    await restoreFromOnboarding();

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  test('closing the result shows the imported wrappers', async () => {
    await restoreFromOnboarding();

    await pressButton('Done');

    expect(screen.getByText('From 14 – 20 Dec', { exact: false })).toBeOnTheScreen();
  });
});

test('the preview shows the date and the content of the file', async () => {
  await openPreview();

  expect(screen.getByText('Saved 13 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Packs: 2')).toBeOnTheScreen();
});

test('cancelling the preview changes nothing', async () => {
  const app = await renderSettings({ journal: {} });
  const expectedEntries = new Map(app.services.storage.entries);
  await pickBackupText(app, BACKUP_TEXT);

  await pressButton('Cancel');

  expect(app.services.storage.entries).toEqual(expectedEntries);
});

test('a cancelled picker shows no dialog', async () => {
  await renderSettings({ journal: {} });

  await pressButton(/^Restore a backup/);

  expect(screen.getByRole('button', { name: /^Save a backup/ })).toBeOnTheScreen();
});

test("the picker's temporary copy is deleted after reading", async () => {
  const { services } = await openPreview();

  expect(services.documents.temporaryFileCount).toBe(0);
});

test('progress shows while the restore is writing', async () => {
  const app = await openPreview();
  void app.services.storage.endProcessAtCall(1);

  await pressButton('Restore');

  expect(screen.getByRole('progressbar', { name: 'Restoring your journal' })).toBeOnTheScreen();
});

test('a backup that adds nothing says so', async () => {
  await openPreview(COMPLETE_JOURNAL);

  await pressButton('Restore');

  expect(screen.getByText('Nothing was missing')).toBeOnTheScreen();
});

test('a restore that could not write completes on a retry', async () => {
  const app = await openPreview();
  app.services.storage.setRejectWrites(true);
  await pressButton('Restore');
  app.services.storage.setRejectWrites(false);

  await pressButton('Try again');

  expect(screen.getByLabelText('Wrappers: 4')).toBeOnTheScreen();
});

test('the result names a damaged part that was left as it is', async () => {
  const app = await renderSettings({ journal: {}, storageEntries: { vows: '{' } });
  await pickBackupText(app, BACKUP_TEXT);

  await pressButton('Restore');

  expect(screen.getByText('Restored, with gaps')).toBeOnTheScreen();
  expect(screen.getByText('Your vows')).toBeOnTheScreen();
});

describe('a bad file', () => {
  test.each([
    ['wrong', 'Shopping list', /isn't a Crinkle backup/],
    ['truncated', BACKUP_TEXT.slice(0, 500), /cut short/],
    ['newer', BACKUP_TEXT.replace('"version":1', '"version":2'), /saved by a newer Crinkle/],
    ['invalid', BACKUP_TEXT.replace('"milk"', '"mint"'), 'In the file: wrappers[0].flavour'],
  ])('that is %s gets its message and changes nothing', async (_kind, text, expectedMessage) => {
    const app = await renderSettings({ journal: {} });
    const expectedEntries = new Map(app.services.storage.entries);

    await pickBackupText(app, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.services.storage.entries).toEqual(expectedEntries);
  });

  test('over the size limit gets a message with the limit', async () => {
    const app = await renderSettings({ journal: {} });
    app.services.documents.fileToPick = { byteCount: 60_000_000, readText: jest.fn() };

    await pressButton(/^Restore a backup/);

    expect(screen.getByText(/over 50 MB/)).toBeOnTheScreen();
  });

  test('can be replaced by another one from its dialog', async () => {
    const app = await renderSettings({ journal: {} });
    await pickBackupText(app, '');
    app.services.documents.fileToPick = { byteCount: 1, readText: async () => BACKUP_TEXT };

    await pressButton('Choose another');

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });
});
