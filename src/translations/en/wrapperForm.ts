export const wrapperForm = {
  createTitle: 'Lay a wrapper',
  editTitle: 'Edit wrapper',
  createAction: 'Lay',
  created: 'Laid “{{tag}}” on today',
  previewLabel: 'Preview: {{wrapperName}}',
  emptyTagPreview: 'two words',
  shapeLabel: 'Shape',
  flavourLabel: 'Flavour',
  tagLabel: 'Two words about where you are',
  tagPlaceholder: 'like “sunny porch”',
  tagHint: 'Two words, please.',
  tagError: {
    invalidCharacter: 'Letters and numbers only',
    wordTooLong: 'Up to 12 letters a word',
    tagTooLong: 'One letter too long',
  },
} as const;
