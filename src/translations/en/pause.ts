export const pause = {
  title: 'A short pause',
  entry: {
    idle: 'Craving?',
    running: 'Pause running, {{time}} left',
    finished: 'Check in',
    finishedLabel: 'Check in, your pause is over',
  },
  choice: {
    title: 'How long shall we wait?',
    body: 'Cravings often soften with time.',
    unit: 'minutes',
    option: 'Wait {{minutes}} minutes',
  },
  running: {
    title: 'Let it sit for a moment',
    body: 'You can put the phone away.\nWhatever you choose after is fine.',
    total: 'of {{minutes}} minutes',
    timerLabel: '{{time}} left of {{minutes}} minutes',
  },
  finished: {
    title: 'How does it feel now?',
    body: 'You waited {{minutes}} minutes.\nEither answer is fine.',
    dismiss: 'Skip',
  },
  held: {
    title: 'You held',
    body: 'The craving came, and you let it pass.\nThe Oracle will remember.',
    close: 'Back to the table',
  },
  unconfirmed: {
    title: 'How did it go?',
    message: 'Your pause ended while Crinkle was closed. Either answer is fine.',
    dismiss: 'Skip',
    heldToast: 'You held. The Oracle will remember.',
  },
  outcome: { held: 'I held', gaveIn: 'Wrap it', abandoned: 'Stop' },
} as const;
