export const settings = {
  title: 'Light',
  section: { week: 'Your week', feedback: 'Touch and sound', journal: 'Your journal' },
  colorScheme: { label: 'Window', light: 'Light', dark: 'Dark', system: 'System' },
  theme: { label: 'Table icing', rose: 'Rose', sky: 'Sky', honey: 'Honey', lilac: 'Lilac' },
  clearingDay: {
    title: 'The table clears on',
    // The variants have similar lengths, so that the picker below them does not move.
    message_zero: 'This week will be {{range}}.\nNo wrappers will wait in an earlier week.',
    message_one: 'This week will be {{range}}.\n{{count}} wrapper will wait in an earlier week.',
    message_other:
      'This week will be {{range}}.\n{{count, number}} wrappers will wait in an earlier week.',
  },
  reminder: {
    title: 'Weekly reminder',
    description: 'One quiet nudge a week',
    weekday: 'Reminder day',
    time: 'Reminder time',
    previewMessage: 'Every {{weekday}} at {{time}}',
    notificationText: 'Your table is waiting.',
    permissionHint: 'Notifications are off for Crinkle. Allow them to get a reminder.',
    openSystemSettings: 'Open system settings',
  },
  systemSettingsFailed: "Couldn't open the system settings",
  timePicker: {
    hour: { label: 'Hour', increment: 'One hour later', decrement: 'One hour earlier' },
    minute: { label: 'Minute', increment: 'Five minutes later', decrement: 'Five minutes earlier' },
    meridiem: { label: 'Before or after noon', am: 'am', pm: 'pm' },
    repeatHint: 'Hold an arrow to go faster',
  },
  haptics: { title: 'Haptics', description: 'Soft little taps' },
  sounds: { title: 'Paper sounds', description: 'A crinkle and a rustle' },
  tiltLight: {
    title: 'Tilt light',
    description: 'A gleam as you tilt',
    reducedMotion: 'Resting while your phone reduces motion',
  },
  replayOnboarding: { title: 'Replay welcome', description: 'See the three panels again' },
  clearWeek: {
    title: 'Clear the table',
    description: "Deletes this week's wrappers",
    dialogTitle: 'Clear the table?',
    message_one:
      "This deletes this week's {{count}} wrapper for good. Your packs and earlier weeks stay.",
    message_other:
      "This deletes this week's {{count}} wrappers for good, sealed days included. Your packs and earlier weeks stay.",
    confirm: 'Clear',
    done: 'The table is clear',
    alreadyEmpty: 'There is nothing to clear this week',
  },
  version: 'Version {{version}}',
  privacy: 'No account, no cloud. It all stays on this phone.',
} as const;
