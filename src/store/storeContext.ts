import type { Clock } from '@services/clock';
import type { IdGenerator } from '@services/idGenerator';
import type { KeyValueStorage } from '@services/keyValueStorage';
import type { TransactionalStorage } from '@storage/transactionalStorage';

import type { ActionQueue } from './actionQueue';
import type { JournalState } from './journalState';

export interface StoreDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  idGenerator: IdGenerator;
}

/** What the slices of one store share. Only a task in `queue` may change the journal. */
export interface StoreContext extends StoreDependencies {
  transactionalStorage: TransactionalStorage;
  queue: ActionQueue;
  getState: () => JournalState;
  setState: (changes: Partial<JournalState>) => void;
}
