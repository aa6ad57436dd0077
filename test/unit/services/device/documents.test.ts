import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceDocuments } from '@services/device/documents';

// These tests run on the in-memory file system that expo-file-system ships for Jest.
const documents = createDeviceDocuments();
const userDirectory = new Directory(Paths.document, 'user');

function stubPickedFile(text: string) {
  const file = userDirectory.createFile('backup.json', 'application/json');
  file.writeSync(text);
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ canceled: false, result: new File(file.uri) } as never);
  return file;
}

function listCachedFiles() {
  return Paths.cache.list().flatMap(entry => (entry instanceof Directory ? entry.list() : entry));
}

async function pickUserDirectory() {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(userDirectory);
  return (await documents.pickDirectory())!;
}

beforeEach(() => userDirectory.create());

afterEach(async () => {
  jest.restoreAllMocks();
  userDirectory.delete();
  await documents.deleteTemporaryFiles();
});

describe('pickFile', () => {
  test.each(['ios', 'android'] as const)('returns the size and text on %s', async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    stubPickedFile('café');

    const file = await documents.pickFile();

    expect([file?.byteCount, await file?.readText()]).toEqual([5, 'café']);
  });

  test('resolves to null when the user cancels', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null } as never);

    expect(await documents.pickFile()).toBeNull();
  });
});

describe('deleteTemporaryFiles', () => {
  test("leaves no trace of the picker's copy on iOS", async () => {
    const pickerCopy = stubPickedFile('{}');
    await documents.pickFile();

    await documents.deleteTemporaryFiles();

    expect([pickerCopy.exists, listCachedFiles()]).toEqual([false, []]);
  });

  test("keeps the user's own file on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const userFile = stubPickedFile('{}');
    await documents.pickFile();

    await documents.deleteTemporaryFiles();

    expect(userFile.exists).toBe(true);
  });
});

describe('pickDirectory', () => {
  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'resolves to null for %s',
    async code => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

      expect(await documents.pickDirectory()).toBeNull();
    }
  );

  test('rejects with any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no provider'));

    await expect(documents.pickDirectory()).rejects.toThrow('no provider');
  });
});

describe('writeTextFile', () => {
  test('returns the written file for reading back', async () => {
    const directory = await pickUserDirectory();

    const file = await directory.writeTextFile('backup.json', '{"a":1}');

    expect([file.byteCount, await file.readText()]).toEqual([7, '{"a":1}']);
  });

  test('numbers a duplicate name on iOS and overwrites nothing', async () => {
    const directory = await pickUserDirectory();

    for (const text of ['first', 'second', 'third']) {
      await directory.writeTextFile('backup.json', text);
    }

    expect(userDirectory.list().map(file => [file.name, new File(file.uri).textSync()])).toEqual([
      ['backup.json', 'first'],
      ['backup-2.json', 'second'],
      ['backup-3.json', 'third'],
    ]);
  });

  test("writes to the file that Android's provider creates", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const providerFile = userDirectory.createFile('document-17', null);
    const createFile = jest.spyOn(userDirectory, 'createFile').mockReturnValue(providerFile);
    const directory = await pickUserDirectory();

    await directory.writeTextFile('backup.json', '{}');

    expect(createFile).toHaveBeenCalledWith('backup.json', 'application/json');
    expect(providerFile.textSync()).toBe('{}');
  });
});
