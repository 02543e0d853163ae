import {SettingsStore} from './SettingsStore';

test.each([
  ['zh-Hans-CN', 'zh-CN'],
  ['en-GB', 'en'],
  ['de-DE', 'en'],
])('the device locale %s selects the language %s', (locale, language) => {
  const settings = new SettingsStore(null, {getLocale: () => locale});

  expect(settings.language).toBe(language);
});
