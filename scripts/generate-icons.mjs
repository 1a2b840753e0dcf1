/** Renders assets/icon/app-icon.svg into every icon and splash image of both native projects. */
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ICON_SVG = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/icon/app-icon.svg'), 'utf8');
const ICON_SIZE = 1024;
const TILE_CORNER_RADIUS = 230;

const APP_CATALOG = 'ios/Stillpour/Images.xcassets';
const WIDGET_CATALOG = 'ios/StillpourWidget/Assets.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_SCALES = [2, 3];
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Style sheets that select the element ids of the icon. */
const STYLES = {
  square: '',
  tile: '#icon { clip-path: url(#tile) }',
  foreground: '#background { display: none }',
  monochrome: `
    #background { display: none }
    #track, #progress, #dripper { stroke: white }
    #track { opacity: 0.35 }
    #dripper, #drop { fill: white }`,
};

function listAppStoreIcons() {
  const directory = `${APP_CATALOG}/AppIcon.appiconset`;
  return [
    { file: `${directory}/AppIcon.png`, sizePx: 1024, style: 'square', isOpaque: true },
    { file: `${directory}/AppIcon-dark.png`, sizePx: 1024, style: 'foreground' },
    { file: `${directory}/AppIcon-tinted.png`, sizePx: 1024, style: 'monochrome', isOpaque: true },
  ];
}

function listIosTiles(catalog, name, sizePt) {
  return IOS_SCALES.map(scale => ({
    file: `${catalog}/${name}.imageset/${name}@${scale}x.png`,
    sizePx: sizePt * scale,
    style: 'tile',
  }));
}

function listAndroidImages(resourceType, name, { canvasDp, iconDp, style }) {
  return Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
    file: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    sizePx: canvasDp * scale,
    canvasRatio: canvasDp / iconDp,
    style,
  }));
}

const IMAGES = [
  ...listAppStoreIcons(),
  ...listIosTiles(APP_CATALOG, 'SplashLogo', 112),
  ...listIosTiles(WIDGET_CATALOG, 'AppMark', 36),
  // Launchers show the central 72 dp of an adaptive icon's layers.
  ...listAndroidImages('mipmap', 'ic_launcher_foreground', {
    canvasDp: 108,
    iconDp: 72,
    style: 'foreground',
  }),
  ...listAndroidImages('mipmap', 'ic_launcher_monochrome', {
    canvasDp: 108,
    iconDp: 72,
    style: 'monochrome',
  }),
  // The status icon crops the icon's margin.
  ...listAndroidImages('drawable', 'ic_stat_brew', {
    canvasDp: 24,
    iconDp: 30,
    style: 'monochrome',
  }),
  ...listAndroidImages('drawable', 'splash_logo', { canvasDp: 288, iconDp: 112, style: 'tile' }),
];

/** Centers the icon on a square canvas that is `canvasRatio` times its size. */
function buildSvg({ sizePx, style, canvasRatio = 1 }) {
  const canvasSize = ICON_SIZE * canvasRatio;
  const origin = (ICON_SIZE - canvasSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}">
    <style>${STYLES[style]}</style>
    <clipPath id="tile">
      <rect width="${ICON_SIZE}" height="${ICON_SIZE}" rx="${TILE_CORNER_RADIUS}"/>
    </clipPath>
    <g id="icon">${ICON_SVG}</g>
  </svg>`;
}

for (const image of IMAGES) {
  const outputPath = path.join(PROJECT_DIRECTORY, image.file);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(buildSvg(image)))
    .flatten(image.isOpaque === true)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}
