// Redraws the phone icons and launch images from the app's mark.
import sharp from 'sharp';
import {MARK_GRID, MARK_PATH} from '../assets/markPath';
import {themes} from '../stylesheets/theme';

const {brand, onBrand} = themes.light.colors;
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/DiveLogSocial/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** The mark, centred and taking `share` of the picture's width. */
function draw(pixels: number, share: number, ground = '') {
  const side = MARK_GRID / share;
  const corner = (MARK_GRID - side) / 2;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
        viewBox="${corner} ${corner} ${side} ${side}">${ground}
        <path fill="${onBrand}" fill-rule="evenodd" d="${MARK_PATH}"/></svg>`,
    ),
  );
}

const DISC = `<circle cx="${MARK_GRID / 2}" cy="${MARK_GRID / 2}" r="48%" fill="${brand}"/>`;

void Promise.all([
  // The App Store refuses an icon with an alpha channel.
  draw(1024, 0.68)
    .flatten({background: brand})
    .toFile(`${IOS}/AppIcon.appiconset/icon.png`),
  ...[2, 3].map(scale =>
    draw(120 * scale, 1).toFile(
      `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    ),
  ),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
    const icon = `${ANDROID}/mipmap-${density}/ic_launcher`;
    return [
      draw(48 * scale, 0.6, DISC).toFile(`${icon}.png`),
      // Launchers may crop an adaptive icon to its middle 66 of 108 dp.
      draw(108 * scale, 0.44).toFile(`${icon}_foreground.png`),
    ];
  }),
]);
