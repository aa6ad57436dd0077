export const packPreview = {
  title: 'Tie the week',
  createAction: 'Tie',
  heading: 'Ready for the drawer',
  body_one: 'A pack keeps this wrapper. You can untie it any time.',
  body_other: 'One pack keeps these {{count}} wrappers. You can untie it any time.',
  emptyHeading: 'A quiet week',
  emptyBody: "There are no wrappers to gather, but it's still a week you can keep.",
  createdTitle: 'All tied up',
  createdMessage: '{{range}} is tied and in your drawer',
} as const;
