export const erase = {
  sectionTitle: 'Starting afresh',
  title: 'Erase everything',
  description: 'Removes the journal from this phone',
  confirmTitle: 'Erase everything?',
  confirmMessage: 'Your whole journal goes, for good.',
  confirmDetails:
    "That's every wrapper, pack, pause, vow, charm and setting. Backups you've saved stay where they are.",
  saveBackupFirst: 'Save a backup first',
  confirm: 'Erase',
  done: 'Everything is erased',
  incomplete: 'Your journal is erased, but a few traces may be left. Removing the app clears them.',
} as const;
