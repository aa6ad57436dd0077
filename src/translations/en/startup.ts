export const startup = {
  damaged: {
    title: "Your journal won't open",
    body: "Part of it couldn't be read. Nothing has been changed or removed, and trying again often helps.",
  },
  unsupportedVersion: {
    title: 'This journal needs a newer Crinkle',
    body: 'It was saved by a later version of the app. Update Crinkle to open it. Nothing has been changed.',
  },
  retryFailed: "It still won't open. You can save a copy to keep it safe.",
  saveCopy: 'Save a copy',
  copyResult: {
    saved: 'A copy is saved. Anyone who has the file can read it.',
    partlySaved: "A copy is saved, but it lacks the part that couldn't be read.",
    failed: "Couldn't save a copy; try again",
  },
  startOver: 'Start over',
  startOverTitle: 'Start over?',
  startOverMessage:
    "This erases the whole journal from this phone and can't be undone. A saved copy keeps what could be read, but only a backup can be restored.",
  startOverConfirm: 'Erase it',
  crashTitle: 'Something got crumpled',
  crashBody: "This screen couldn't be shown. Your journal is safe on this phone.",
} as const;
