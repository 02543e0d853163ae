import {darkColors, lightColors} from '../../src/theme/colors';

/** Themes what the browser draws itself: scroll bars and the focus ring. */
export function setColorScheme(scheme) {
  const {style} = document.documentElement;
  style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  style.setProperty(
    '--focus-color',
    `light-dark(${lightColors.primary}, ${darkColors.primary})`,
  );
}

export function setLanguage(language) {
  document.documentElement.lang = language;
}

export function setWindowTitle(title) {
  document.title = title;
}
