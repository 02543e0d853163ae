import {createInstance} from 'i18next';
import * as englishAreas from './en';
import * as chineseAreas from './zh-CN';

/** Each area words its own error codes; they are looked up in one place. */
function buildTranslation(areas) {
  const mergeSections = name =>
    Object.assign({}, ...Object.values(areas).map(area => area[name]));
  return {
    ...areas,
    errors: mergeSections('errors'),
    fieldErrors: mergeSections('fieldErrors'),
  };
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: {
    en: {translation: buildTranslation(englishAreas)},
    'zh-CN': {translation: buildTranslation(chineseAreas)},
  },
  // React Native renders text, not markup.
  interpolation: {escapeValue: false},
});
