import { isStoredLockOff } from '@storage/storedLockSetting';

const LOCK_OFF = '{"lockOn":false}';
const LOCK_ON = '{"lockOn":true}';

test.each([
  ['off', { settings: LOCK_OFF }],
  ['off, and a record changes another key', { settings: LOCK_OFF, pendingTransaction: '{}' }],
  [
    'turned off by a record',
    { settings: LOCK_ON, pendingTransaction: JSON.stringify({ settings: LOCK_OFF }) },
  ],
])('isStoredLockOff is true when the lock is %s', (_description, entries) => {
  expect(isStoredLockOff(entries)).toBe(true);
});

test.each([
  ['the lock is on', { settings: LOCK_ON }],
  ['the settings are missing', {}],
  ['the settings are unreadable', { settings: null }],
  ['the settings are malformed', { settings: '{"lockOn":fal' }],
  ['the record is unreadable', { settings: LOCK_OFF, pendingTransaction: null }],
  [
    'a record turns the lock on',
    { settings: LOCK_OFF, pendingTransaction: JSON.stringify({ settings: LOCK_ON }) },
  ],
])('isStoredLockOff is false when %s', (_description, entries) => {
  expect(isStoredLockOff(entries)).toBe(false);
});
