import {drawScaledImage, loadImage} from './canvas';
import {fetchDataUrl} from './dataUrls';

// The view is rendered inside an SVG image. Such an image loads no resources,
// so style sheets, fonts and pictures are embedded in it.

const PIXEL_RATIO = 2;
const CSS_RESOURCE_URL = /url\("(?!data:|#)([^"]+)"\)/g;

async function embedResources(cssText) {
  let embeddedText = cssText;
  for (const [reference, url] of cssText.matchAll(CSS_RESOURCE_URL)) {
    const dataUrl = await fetchDataUrl(url);
    embeddedText = embeddedText.replace(reference, `url("${dataUrl}")`);
  }
  return embeddedText;
}

async function copyStyleSheets() {
  const rules = [...document.styleSheets].flatMap(sheet => [...sheet.cssRules]);
  const style = document.createElement('style');
  style.textContent = await embedResources(
    rules.map(rule => rule.cssText).join('\n'),
  );
  return style;
}

async function copyElement(element) {
  const copy = element.cloneNode(true);
  for (const {style} of copy.querySelectorAll('[style*="url("]')) {
    style.cssText = await embedResources(style.cssText);
  }
  Object.assign(copy.style, {
    position: 'relative',
    inset: 0,
    margin: 0,
    width: `${element.offsetWidth}px`,
    height: `${element.offsetHeight}px`,
  });
  copy.append(await copyStyleSheets());
  return copy;
}

export const viewCapture = {
  async captureView({current: element}) {
    const markup = new XMLSerializer().serializeToString(
      await copyElement(element),
    );
    const svg =
      `<svg xmlns="http://www.w3.org/2000/svg" width="${element.offsetWidth}" height="${element.offsetHeight}">` +
      `<foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
    const image = await loadImage(
      `data:image/svg+xml,${encodeURIComponent(svg)}`,
    );
    const mimeType = 'image/png';
    const dataUrl = drawScaledImage(image, PIXEL_RATIO).toDataURL(mimeType);
    return {base64: dataUrl.split(',')[1], mimeType};
  },
};
