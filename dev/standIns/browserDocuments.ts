import type { Documents, PickedFile } from '@services/documents';

function toPickedFile(blob: Blob): PickedFile {
  return { byteCount: blob.size, readText: () => blob.text() };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function downloadTextFile(fileName: string, text: string): Promise<PickedFile> {
  const blob = new Blob([text], { type: 'application/json' });
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(blob);
  link.click();
  URL.revokeObjectURL(link.href);
  return toPickedFile(blob);
}

/** The picked directory is always the browser's download directory. */
export function createBrowserDocuments(): Documents {
  return {
    pickFile,
    pickDirectory: async () => ({ writeTextFile: downloadTextFile }),
    deleteTemporaryFiles: () => Promise.resolve(),
  };
}
