import { createI18n } from '../createI18n';

test.each([
  [['de', 'en'], 'Heute'],
  [['en', 'de'], 'Today'],
  [['fr', 'de'], 'Heute'],
  [['sv'], 'Today'],
])('the device languages %j give "%s"', (languageCodes, expectedText) => {
  expect(createI18n(languageCodes).t('common.today')).toBe(expectedText);
});

test.each(['{{score}}', '$t(common.today)', '<b>&"', '$&'])(
  'the interpolated value %s stays unchanged',
  name => {
    expect(createI18n(['en']).t('common.switchLocation', { name })).toBe(
      `Switch hunting ground, now ${name}`,
    );
  },
);
