function loadI18n() {
  jest.resetModules();
  return jest.requireActual('@translations/i18n').i18n;
}

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    Intl.PluralRules = undefined;
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    [0, '0 wrappers'],
    [1, '1 wrapper'],
    [2, '2 wrappers'],
  ])('a count of %d reads "%s"', (count, expected) => {
    expect(loadI18n().t('common.wrapperCount', { count })).toBe(expected);
  });
});

test('an interpolated value is not read as markup or as a template', () => {
  const wrapperName = '<b>{{count}}</b> & $t(common.appName)';
  expect(loadI18n().t('wrapperForm.previewLabel', { wrapperName })).toBe(`Preview: ${wrapperName}`);
});
