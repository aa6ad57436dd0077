export const lock = {
  settingTitle: 'Lock the journal',
  settingDescription: 'Opens the way your phone unlocks',
  enablePrompt: 'Lock your journal',
  enableFailed: "Your phone couldn't tell it was you, so the lock is still off",
  noPasscodeTitle: 'Set a passcode first',
  noPasscodeMessage:
    "The lock uses your phone's own passcode, face or fingerprint. Add a passcode in your phone's settings, then come back.",
  openSystemSettings: 'Open settings',
  title: 'Your journal is locked',
  body: 'Everything is just as you left it.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock your journal',
  unlockFailed: "Couldn't unlock; try again",
  passcodeRemoved: 'The lock is off, because this phone no longer has a passcode',
} as const;
