import { z } from 'zod';

import type { RawEntries } from './rawStorage';
import { PENDING_TRANSACTION_KEY } from './storageKeys';

const lockOffSchema = z.object({ lockOn: z.literal(false) });
const recordSchema = z.object({ settings: z.string().optional() });

/** True only if `entries` prove that the lock is off. A leftover record overrides `settings`. */
export function isStoredLockOff(entries: RawEntries): boolean {
  try {
    const { [PENDING_TRANSACTION_KEY]: recordText = '{}' } = entries;
    const record = recordSchema.parse(JSON.parse(recordText ?? ''));
    return lockOffSchema.safeParse(JSON.parse(record.settings ?? entries.settings ?? '')).success;
  } catch {
    return false;
  }
}
