// Renders the PNG icons of android/ and ios/ from the SVG logo.

import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

const sharp = createRequire(path.resolve('backend/package.json'))('sharp');

const LOGO_SIZE = 64;
const SVG_DPI = 72;
const LAUNCH_LOGO_POINTS = 96;
const ICON_PIXELS_BY_DENSITY = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const IOS_ASSET_DIRECTORY = 'ios/Lotwise/Images.xcassets';

const logoSvg = readFileSync('web/public/favicon.svg', 'utf8');
const roundLogoSvg = logoSvg.replace(/rx="\d+"/, `rx="${LOGO_SIZE / 2}"`);
const squareLogoSvg = logoSvg.replace(/rx="\d+"/, '');

function renderSvg(svg, pixelSize) {
  const density = (SVG_DPI * pixelSize) / LOGO_SIZE;
  return sharp(Buffer.from(svg), {density}).resize(pixelSize);
}

for (const [density, pixelSize] of Object.entries(ICON_PIXELS_BY_DENSITY)) {
  const directory = `android/app/src/main/res/mipmap-${density}`;
  await renderSvg(logoSvg, pixelSize).toFile(`${directory}/ic_launcher.png`);
  await renderSvg(roundLogoSvg, pixelSize).toFile(
    `${directory}/ic_launcher_round.png`,
  );
}

// The App Store rejects an icon with an alpha channel.
await renderSvg(squareLogoSvg, 1024)
  .removeAlpha()
  .toFile(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

for (const scale of [2, 3]) {
  await renderSvg(logoSvg, LAUNCH_LOGO_POINTS * scale).toFile(
    `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  );
}
