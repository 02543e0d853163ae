import {createContext, useContext} from 'react';
import {i18n} from '../locales/i18n';

/** The app's language: `en` or `zh-CN`. */
export const LanguageContext = createContext('en');

function createTranslator(language) {
  const translateKey = i18n.getFixedT(language);
  const constantTextByKey = {};

  function getText(key, options) {
    if (options) {
      return translateKey(key, options);
    }
    constantTextByKey[key] ??= translateKey(key);
    return constantTextByKey[key];
  }

  return {t: getText, language};
}

// Shared by all components: a translator for each would slow every list row.
const TRANSLATOR_BY_LANGUAGE = {
  en: createTranslator('en'),
  'zh-CN': createTranslator('zh-CN'),
};

/** Returns `{t, language}`, where `t(key, options?)` is i18next's function. */
export function useTranslation() {
  return TRANSLATOR_BY_LANGUAGE[useContext(LanguageContext)];
}
