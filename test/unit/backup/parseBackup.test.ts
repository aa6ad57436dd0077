import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup, readBackupFile } from '@domain/backup/parseBackup';
import type { Backup } from '@schemas/backup';
import { createBackup } from '@test/setup/backupSamples';

import { parseValidBackup } from './backupHarness';

const SAMPLE_TEXT = readFileSync(path.join(__dirname, '../../fixtures/backupV1.json'), 'utf8');

/** In the sample, `wrappers[2]` and `wrappers[3]` are in `packs[0]`, and `packs[1]` is empty. */
function editSample(editBackup: (backup: Backup) => unknown) {
  const backup = JSON.parse(SAMPLE_TEXT) as Backup;
  editBackup(backup);
  return JSON.stringify(backup);
}

function setFields(collection: keyof Backup, index: number, fields: object) {
  return editSample(backup => Object.assign((backup[collection] as object[])[index]!, fields));
}

function repeatFirstEntry(collection: keyof Backup) {
  return editSample(backup => {
    const entries = backup[collection] as object[];
    entries.splice(1, 0, entries[0]!);
  });
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('the version 1 sample parses to the journal that it was saved from', () => {
  expect(parseValidBackup(SAMPLE_TEXT)).toEqual(createBackup());
});

test.each([
  ['a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
  ['CRLF line endings', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(SAMPLE_TEXT), null, '\t')],
  ['another key order', JSON.stringify(JSON.parse(SAMPLE_TEXT), reverseKeys)],
  ['decomposed accents', SAMPLE_TEXT.normalize('NFD')],
  ['instants with an offset', SAMPLE_TEXT.replaceAll('.000Z', '+00:00')],
  ['an unknown field', setFields('wrappers', 0, { note: 'mine' })],
])('a file with %s parses like the original', (_variation, text) => {
  expect(parseValidBackup(text)).toEqual(parseValidBackup(SAMPLE_TEXT));
});

test.each([
  ['emptyFile', 'only whitespace', ' \n'],
  ['unknownFormat', 'plain text', 'Shopping list'],
  ['unknownFormat', 'a JSON array', '[1, 2]'],
  ['unknownFormat', "another app's JSON", '{ "version": 7, "entries": [] }'],
  ['malformedJson', 'a truncated backup', SAMPLE_TEXT.slice(0, 900)],
  ['newerVersion', 'version 2', '{ "format": "crinkle-backup", "version": 2 }'],
])('parseBackup reports %s for %s', (cause, _description, text) => {
  expect(parseBackup(text)).toEqual({ ok: false, error: { cause } });
});

test.each([
  ['invalidValue', 'version', editSample(backup => Object.assign(backup, { version: '1' }))],
  ['invalidValue', 'pauses', editSample(backup => Object.assign(backup, { pauses: undefined }))],
  ['invalidValue', 'wrappers[1].flavour', setFields('wrappers', 1, { flavour: 'mint' })],
  ['invalidValue', 'wrappers[0].day', setFields('wrappers', 0, { day: '2027-02-30' })],
  ['invalidTag', 'wrappers[0].tag', setFields('wrappers', 0, { tag: 'just one word' })],
  ['invalidTag', 'wrappers[1].tag', setFields('wrappers', 1, { tag: 'extraordinary bus' })],
  ['vowTooLong', 'vows[0].text', setFields('vows', 0, { text: 'a'.repeat(41) })],
  ['duplicateEntry', 'wrappers[1]', repeatFirstEntry('wrappers')],
  ['duplicateEntry', 'packs[1]', repeatFirstEntry('packs')],
  ['duplicateEntry', 'pauses[1]', repeatFirstEntry('pauses')],
  ['duplicateEntry', 'vows[1]', repeatFirstEntry('vows')],
  ['duplicateEntry', 'charms[1]', repeatFirstEntry('charms')],
  ['invalidRange', 'packs[0]', setFields('packs', 0, { weekEnd: '2027-01-11' })],
  ['invalidRange', 'packs[1]', setFields('packs', 1, { weekEnd: '2026-12-27' })],
  ['invalidRange', 'restoredRanges[0]', setFields('restoredRanges', 0, { endDay: '2027-12-20' })],
  ['invalidRange', 'pauses[0]', setFields('pauses', 0, { endsAt: '2020-01-01T00:00:00.000Z' })],
  [
    'overlappingPacks',
    'packs[0]',
    setFields('packs', 1, { weekStart: '2027-01-01', weekEnd: '2027-01-04' }),
  ],
  [
    'multipleRunningPauses',
    'pauses[1]',
    editSample(({ pauses }) => pauses.map(pause => Object.assign(pause, { outcome: 'running' }))),
  ],
])('parseBackup reports %s at %s', (cause, errorPath, text) => {
  expect(parseBackup(text)).toEqual({ ok: false, error: { cause, path: errorPath } });
});

test.each([
  ['a packId of no pack', 'wrappers[0]', setFields('wrappers', 0, { packId: 'unknown' })],
  [
    'a wrapper dated outside its pack',
    'wrappers[2]',
    setFields('wrappers', 2, { day: '2027-01-11' }),
  ],
  ['a wrapper that its pack omits', 'wrappers[2]', setFields('packs', 0, { wrapperIds: [] })],
  ['a listed wrapper that is unpacked', 'packs[0]', setFields('wrappers', 3, { packId: null })],
  ['a listed wrapper that is absent', 'packs[0]', editSample(({ wrappers }) => wrappers.pop())],
  ['a wrong summary count', 'packs[1]', editSample(({ packs }) => (packs[1]!.summary.count = 4))],
])('parseBackup reports packMismatch for %s', (_description, errorPath, text) => {
  expect(parseBackup(text)).toEqual({
    ok: false,
    error: { cause: 'packMismatch', path: errorPath },
  });
});

describe('readBackupFile', () => {
  test('rejects a file over 50 MB without reading it', async () => {
    const readText = jest.fn();
    const result = await readBackupFile({ byteCount: 50_000_001, readText });
    expect(result).toEqual({ ok: false, error: { cause: 'fileTooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reads a file of exactly 50 MB', async () => {
    const file = { byteCount: 50_000_000, readText: async () => SAMPLE_TEXT };
    expect(await readBackupFile(file)).toMatchObject({ ok: true });
  });

  test('reports a failed read', async () => {
    const file = { byteCount: 10, readText: () => Promise.reject(new Error('Simulated failure')) };
    expect(await readBackupFile(file)).toEqual({ ok: false, error: { cause: 'unreadableFile' } });
  });
});

test.each([
  ['wrappers', { order: Number.MAX_SAFE_INTEGER }, 'wrappers[0].order'],
  ['wrappers', { day: '0000-01-01' }, 'wrappers[0].day'],
  ['packs', { id: 'constructor' }, 'packs[0].id'],
] as const)('%s with %j, which storage could not hold, are refused', (collection, fields, path) => {
  expect(parseBackup(setFields(collection, 0, fields))).toEqual({
    ok: false,
    error: { cause: 'invalidValue', path },
  });
});
