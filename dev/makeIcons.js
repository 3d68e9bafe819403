// Draws every icon and splash picture in android/ and ios/ from assets/logo.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../e2e/support/chromium.js';

const root = path.join(import.meta.dirname, '..');
const logo = readFileSync(path.join(root, 'assets/logo.svg'), 'utf8');

const SQUARE = '#tile { rx: 0 }';
const GROUND = `${SQUARE} #mark { display: none }`;
const markAt = scale =>
  `#tile { display: none } #mark { scale: ${scale}; transform-origin: center }`;

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_POINTS = 96;

const android = (kind, name, points, style) =>
  Object.entries(DENSITIES).map(([density, scale]) => ({
    file: `android/app/src/main/res/${kind}-${density}/${name}.png`,
    pixels: points * scale,
    style,
  }));

const ios = (name, pixels, style) => ({
  file: `ios/Footround/Images.xcassets/${name}.png`,
  pixels,
  style,
});

const pictures = [
  ...android('mipmap', 'ic_launcher', 48),
  // A launcher shows the middle 72 of an adaptive icon's 108 points.
  ...android('mipmap', 'ic_launcher_foreground', 108, markAt(72 / 108)),
  ...android('mipmap', 'ic_launcher_background', 108, GROUND),
  ...android('drawable', 'ic_notification', 24, markAt(1.35)),
  ...android('drawable', 'launch_logo', SPLASH_POINTS),
  // iOS rounds the corners itself, and the App Store refuses transparency.
  ios('AppIcon.appiconset/icon', 1024, SQUARE),
  ios('LaunchLogo.imageset/logo@2x', SPLASH_POINTS * 2),
  ios('LaunchLogo.imageset/logo@3x', SPLASH_POINTS * 3),
];

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const { file, pixels, style = '' } of pictures) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${logo}`,
    );
    await page.screenshot({
      path: path.join(root, file),
      omitBackground: style !== SQUARE,
    });
  }
} finally {
  await browser.close();
}
console.log(`Drew ${pictures.length} pictures.`);
