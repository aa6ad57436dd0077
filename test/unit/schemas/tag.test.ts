import { getTagError, normalizeTag, wrapperInputSchema } from '@schemas/tag';

describe('getTagError', () => {
  test.each([
    'rainy bus',
    '  rainy   bus ',
    'rainy\u00a0bus',
    'rainy\tbus\n',
    '雨\u3000バス',
    'Caf\u00e9 noir',
    'Cafe\u0301 noir',
    'गरम चाय',
    'тихий дом',
    '雨 バス',
    'bus 42',
    'abcdefghijkl abcdefghijk',
  ])('accepts %j', text => {
    expect(getTagError(text)).toBeNull();
  });

  test.each([
    ['just one word', 'wordCount'],
    ['rainy', 'wordCount'],
    ['', 'wordCount'],
    ['   ', 'wordCount'],
    ["mum's car", 'invalidCharacter'],
    ['mum’s car', 'invalidCharacter'],
    ['drive-in cinema', 'invalidCharacter'],
    ['rainy 🚌', 'invalidCharacter'],
    ['rainy bus.', 'invalidCharacter'],
    ['rainy \u0301bus', 'invalidCharacter'],
    ['abcdefghijklm bus', 'wordTooLong'],
    ['abcdefghijkl abcdefghijkl', 'tagTooLong'],
  ])('rejects %j with %s', (text, expectedError) => {
    expect(getTagError(text)).toBe(expectedError);
  });

  test('counts a combining mark with its base letter', () => {
    expect(getTagError(`${'चा'.repeat(12)} ${'चा'.repeat(11)}`)).toBeNull();
  });

  test('counts a letter outside the Basic Multilingual Plane once', () => {
    expect(getTagError(`${'𠮷'.repeat(12)} bus`)).toBeNull();
  });
});

describe('normalizeTag', () => {
  test('separates words with one space and keeps their case', () => {
    expect(normalizeTag(' Rainy\u00a0\u00a0BUS ')).toBe('Rainy BUS');
  });

  test('composes decomposed letters', () => {
    expect(normalizeTag('Cafe\u0301 noir')).toBe('Caf\u00e9 noir');
  });
});

describe('wrapperInputSchema', () => {
  test('outputs the normalized tag', () => {
    const input = { shape: 'bar', flavour: 'milk', tag: ' rainy  bus' };
    expect(wrapperInputSchema.parse(input).tag).toBe('rainy bus');
  });

  test('reports the tag error as the issue message', () => {
    const { error } = wrapperInputSchema.safeParse({ shape: 'bar', flavour: 'milk', tag: 'rainy' });
    expect(error?.issues).toMatchObject([{ path: ['tag'], message: 'wordCount' }]);
  });
});

test('getTagError rejects a letter with more than 8 combining marks', () => {
  expect(getTagError(`x${'\u0334'.repeat(9)} bus`)).toBe('invalidCharacter');
});
