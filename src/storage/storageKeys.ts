export const PENDING_TRANSACTION_KEY = 'pendingTransaction';
export const VOWS_KEY = 'vows';

/** Read at launch. The first commit writes all of them. */
export const LAUNCH_KEYS = [
  'journalMetadata',
  'settings',
  'wrappers',
  'packs',
  'pauses',
  'charms',
] as const;

export type LaunchKey = (typeof LAUNCH_KEYS)[number];

const WRAPPER_ARCHIVE_PREFIX = 'archivedWrappers:';
const PAUSE_ARCHIVE_PREFIX = 'archivedPauses:';

export function getWrapperArchiveKey(packId: string): string {
  return WRAPPER_ARCHIVE_PREFIX + packId;
}

export function getPauseArchiveKey(year: string): string {
  return PAUSE_ARCHIVE_PREFIX + year;
}

function removePrefix(key: string, prefix: string): string | null {
  return key.startsWith(prefix) ? key.slice(prefix.length) : null;
}

/** Returns `null` if `key` is not a wrapper archive key. */
export function parsePackId(key: string): string | null {
  return removePrefix(key, WRAPPER_ARCHIVE_PREFIX);
}

/** Returns `null` if `key` is not a pause archive key. */
export function parsePauseYear(key: string): string | null {
  return removePrefix(key, PAUSE_ARCHIVE_PREFIX);
}

export function isJournalKey(key: string): boolean {
  return (
    key === VOWS_KEY ||
    LAUNCH_KEYS.some(launchKey => launchKey === key) ||
    parsePackId(key) !== null ||
    parsePauseYear(key) !== null
  );
}
