import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTransactionalStorage } from '@storage/transactionalStorage';

import { createActionQueue } from './actionQueue';
import { createInitialState, type JournalState } from './journalState';
import { type BackupSlice, createBackupSlice } from './slices/backupSlice';
import { createHistorySlice, type HistorySlice } from './slices/historySlice';
import { createInsightSlice, type InsightSlice } from './slices/insightSlice';
import { createLifecycleSlice, type LifecycleSlice } from './slices/lifecycleSlice';
import { createPackSlice, type PackSlice } from './slices/packSlice';
import { createPauseSlice, type PauseSlice } from './slices/pauseSlice';
import { createSettingsSlice, type SettingsSlice } from './slices/settingsSlice';
import { createWrapperSlice, type WrapperSlice } from './slices/wrapperSlice';
import type { StoreContext, StoreDependencies } from './storeContext';

export type JournalStore = JournalState &
  BackupSlice &
  HistorySlice &
  InsightSlice &
  LifecycleSlice &
  PackSlice &
  PauseSlice &
  SettingsSlice &
  WrapperSlice;

export type JournalStoreApi = StoreApi<JournalStore>;

export function createJournalStore({
  storage,
  clock,
  idGenerator,
}: StoreDependencies): JournalStoreApi {
  return createStore<JournalStore>((setState, getState) => {
    const context: StoreContext = {
      storage,
      clock,
      idGenerator,
      transactionalStorage: createTransactionalStorage(storage),
      queue: createActionQueue(),
      getState,
      setState,
    };
    return {
      ...createInitialState(clock.getLocalDateTime()),
      ...createBackupSlice(context),
      ...createHistorySlice(context),
      ...createInsightSlice(context),
      ...createLifecycleSlice(context),
      ...createPackSlice(context),
      ...createPauseSlice(context),
      ...createSettingsSlice(context),
      ...createWrapperSlice(context),
    };
  });
}
