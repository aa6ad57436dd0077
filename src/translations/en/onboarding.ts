export const onboarding = {
  wrappers: {
    title: 'Every sweet leaves a wrapper',
    body: 'Lay it on your table with two words about where you were. No calories, no goals, and it all stays on this phone.',
  },
  days: {
    title: 'Each day is sealed at midnight',
    body: "Move today's wrappers between morning, noon and evening. Earlier days gather into piles and stay just as they were.",
  },
  packs: {
    title: 'Tie each week into a pack',
    body: 'On the day your table clears, pull the thread. The week goes into your drawer to keep.',
  },
  exampleTag: 'rainy bus',
  clearingDayLabel: 'My table clears on',
  pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
  next: 'Next',
  start: 'Start',
} as const;
