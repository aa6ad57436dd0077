import { screen } from '@testing-library/react-native';

import { createFakeFile } from '@test/fakes/fakeDocuments';
import { COMPLETE_JOURNAL, createBackupText } from '@test/setup/backupSamples';

import { renderSettings } from './support/journalData';
import { pressButton } from './support/pressControl';

const FAILURE_MESSAGE = "Couldn't save there; try again";

async function openExportDialog(storageEntries?: Record<string, string>) {
  const app = await renderSettings({ journal: COMPLETE_JOURNAL, storageEntries });
  await pressButton(/^Save a backup/);
  return app;
}

test('the dialog says that the file is readable by whoever holds it', async () => {
  await openExportDialog();

  expect(screen.getByText(/Anyone who has the file can read/)).toBeOnTheScreen();
});

test('the whole journal is written to one dated file', async () => {
  const app = await openExportDialog();

  await pressButton('Choose a folder');

  const files = app.services.documents.writtenFiles;
  expect(files.map(({ fileName, text }) => [fileName, JSON.parse(text)])).toEqual([
    ['crinkle-backup-2027-01-13.json', JSON.parse(createBackupText())],
  ]);
});

test('the result shows what the file holds', async () => {
  await openExportDialog();

  await pressButton('Choose a folder');

  expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wrappers: 4')).toBeOnTheScreen();
});

test('a cancelled picker returns to the dialog without an error', async () => {
  const app = await openExportDialog();
  app.services.documents.directoryToPick = null;

  await pressButton('Choose a folder');

  expect(screen.getByRole('button', { name: 'Choose a folder' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  ['a rejected write', () => Promise.reject(new Error('Simulated failure'))],
  ['a file that reads back shorter', async (_name, text) => createFakeFile(text.slice(0, 99))],
])('%s is reported as a failure', async (_description, writeTextFile) => {
  const app = await openExportDialog();
  app.services.documents.directoryToPick = { writeTextFile };

  await pressButton('Choose a folder');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test.each([
  ['archivedWrappers:pack-2027-01-04', 'The pack for 4 – 10 Jan 2027'],
  ['archivedPauses:2026', 'Pauses from 2026'],
  ['vows', 'Your vows'],
])('with the damaged key %s the result names what the file lacks', async (key, expectedText) => {
  await openExportDialog({ [key]: '{' });

  await pressButton('Choose a folder');

  expect(screen.getByText('Saved, with gaps')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
