import {createRequire} from 'node:module';
import {buildPageFooter, DEFAULT_STYLE, STYLES} from './pdfLayout.js';

const require = createRequire(import.meta.url);
const FONT_PACKAGE = '@expo-google-fonts/noto-sans-sc';

let pdfmakePromise;

async function loadPdfmake() {
  const {default: pdfmake} = await import('pdfmake');
  const normal = require.resolve(
    `${FONT_PACKAGE}/400Regular/NotoSansSC_400Regular.ttf`,
  );
  const bold = require.resolve(
    `${FONT_PACKAGE}/700Bold/NotoSansSC_700Bold.ttf`,
  );
  pdfmake.setFonts({[DEFAULT_STYLE.font]: {normal, bold}});
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path => path === normal || path === bold);
  return pdfmake;
}

/**
 * Renders a pdfmake document definition on A4 and resolves to a Buffer. `title`
 * goes into the file's metadata and every page's footer. pdfmake is imported on
 * first use, so a process that prints nothing does not hold it in memory.
 */
export async function renderPdf({title, styles, ...definition}) {
  pdfmakePromise ??= loadPdfmake();
  const pdfmake = await pdfmakePromise;
  return pdfmake
    .createPdf({
      info: {title, creator: 'Lotwise'},
      pageSize: 'A4',
      pageMargins: [36, 36, 36, 44],
      defaultStyle: DEFAULT_STYLE,
      styles: {...STYLES, ...styles},
      footer: (pageNumber, pageCount) =>
        buildPageFooter(title, pageNumber, pageCount),
      ...definition,
    })
    .getBuffer();
}
