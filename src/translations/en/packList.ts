export const packList = {
  title: 'Drawer',
  searchLabel: 'Search packs',
  searchPlaceholder: 'Word, flavour, shape or month',
  focusSearch: 'Search',
  clearSearch: 'Clear search',
  resultCount: '{{matchCount}} of {{packCountText}}',
  packSummary: '{{wrapperCountText}} · mostly {{flavour, lowercase}}',
  emptyPackSummary: 'A week with no wrappers',
  damagedPack: "This pack couldn't be read",
  emptyTitle: 'Your drawer is empty.',
  emptyBody:
    'Each {{weekday}} a thread appears on your table. Pull it to tie the week into a pack.',
  noResultTitle: 'No pack matches',
  noResultBody: 'Try a word from a tag, a flavour, a shape or a month.',
  suggestionsLabel: 'Did you mean',
  searchingTitle: 'Still looking',
  searchingBody: 'Your older packs are being opened.',
} as const;
