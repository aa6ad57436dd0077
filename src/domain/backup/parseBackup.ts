import { z } from 'zod';

import {
  type Backup,
  BACKUP_VERSION,
  type BackupError,
  backupHeaderSchema,
  backupSchema,
  MAX_BACKUP_MEGABYTES,
} from '@schemas/backup';
import type { PickedFile } from '@services/documents';

import { findConsistencyError } from './backupConsistency';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupParseResult = { ok: true; backup: Backup } | { ok: false; error: BackupError };

function createRejection(cause: BackupError['cause']): BackupParseResult {
  return { ok: false, error: { cause } };
}

const TEXT_RULE_CAUSES: Partial<Record<PropertyKey, BackupError['cause']>> = {
  tag: 'invalidTag',
  text: 'vowTooLong',
};

function toBackupError({ code, path }: z.core.$ZodIssue): BackupError {
  const ruleCause = code === 'custom' ? TEXT_RULE_CAUSES[path.at(-1) ?? ''] : undefined;
  return { cause: ruleCause ?? 'invalidValue', path: z.core.toDotPath(path) };
}

function validateBackup(json: unknown): BackupParseResult {
  const header = backupHeaderSchema.safeParse(json);
  if (header.error?.issues.some(({ path }) => path[0] !== 'version')) {
    return createRejection('unknownFormat');
  }
  if (header.success && header.data.version > BACKUP_VERSION) {
    return createRejection('newerVersion');
  }
  const parsed = backupSchema.safeParse(json);
  if (!parsed.success) return { ok: false, error: toBackupError(parsed.error.issues[0]!) };
  const error = findConsistencyError(parsed.data);
  return error ? { ok: false, error } : { ok: true, backup: parsed.data };
}

export function parseBackup(text: string): BackupParseResult {
  // `trim` also removes a byte-order mark, which `JSON.parse` rejects.
  const jsonText = text.trim();
  if (jsonText === '') return createRejection('emptyFile');
  if (!jsonText.startsWith('{')) return createRejection('unknownFormat');
  let json: unknown;
  try {
    json = JSON.parse(jsonText);
  } catch {
    return createRejection('malformedJson');
  }
  return validateBackup(json);
}

/** Validates the whole of `file`. It never rejects, and never reads a file over the size limit. */
export async function readBackupFile(file: PickedFile): Promise<BackupParseResult> {
  if (file.byteCount > MAX_BACKUP_BYTES) return createRejection('fileTooLarge');
  return file.readText().then(parseBackup, () => createRejection('unreadableFile'));
}
