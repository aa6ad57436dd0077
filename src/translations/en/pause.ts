export const pause = {
  title: 'A short pause',
  entry: {
    idle: 'Craving?',
    running: 'Pause running, {{time}} left',
    finished: "Time's up",
  },
  choice: {
    title: 'How long shall we wait?',
    body: 'A craving often softens if you give it a little time.',
    unit: 'minutes',
    option: 'Wait {{minutes}} minutes',
  },
  running: {
    title: 'Let it sit for a moment',
    body: 'You can put the phone away. Whatever you choose after is fine.',
    total: 'of {{minutes}} minutes',
    timerLabel: '{{time}} left of {{minutes}} minutes',
  },
  finished: {
    title: 'How does it feel now?',
    body: 'You waited {{minutes}} minutes. Either answer is a good one.',
  },
  held: {
    title: 'You held',
    body: 'The craving came, and you let it pass. The Oracle will remember.',
    close: 'Back to the table',
  },
  unconfirmed: {
    title: 'How did your pause go?',
    message: 'It ended while Crinkle was closed. Either answer is a good one.',
    dismiss: 'Skip',
    heldToast: 'You held. The Oracle will remember.',
  },
  outcome: { held: 'I held', gaveIn: 'Wrap it', abandoned: 'Stop' },
} as const;
