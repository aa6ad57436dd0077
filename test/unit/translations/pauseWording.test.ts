import { en } from '@translations/en';

function listTexts(resource: object): string[] {
  return Object.values(resource).flatMap(value =>
    typeof value === 'string' ? value : listTexts(value)
  );
}

test('no text names the gaveIn or abandoned outcome', () => {
  expect(listTexts(en).filter(text => /g[ai]ve in|abandon/i.test(text))).toEqual([]);
});
