import type { IdGenerator } from '@services/idGenerator';

/** Returns `id-1`, `id-2` and so on. Keep one instance across a restart, so ids stay unique. */
export function createFakeIdGenerator(prefix = 'id'): IdGenerator {
  let idCount = 0;
  return { createId: () => `${prefix}-${++idCount}` };
}
