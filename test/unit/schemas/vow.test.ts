import { vowInputSchema } from '@schemas/vow';

test('normalizes a vow to one trimmed line', () => {
  expect(vowInputSchema.parse(' Tea first,\nthen  decide ')).toBe('Tea first, then decide');
});

test('counts an emoji as one character', () => {
  expect(vowInputSchema.safeParse('🍬'.repeat(40)).success).toBe(true);
});

test('rejects 41 characters', () => {
  expect(vowInputSchema.safeParse('a'.repeat(41)).error?.issues).toMatchObject([
    { message: 'vowTooLong' },
  ]);
});
