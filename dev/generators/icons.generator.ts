// Writes the app icon in every size that the computer app, iOS and Android use.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import {
  ICON_CANVAS_SIZE,
  createSvg,
  drawGround,
  drawMark,
  drawMonochromeMark,
  scaleAboutCenter,
} from './icons/iconArtwork';

interface IconOutput {
  path: string;
  svg: string;
  size: number;
}

const ANDROID_RESOURCES = 'mobile/android/app/src/main/res';
const IOS_ASSETS = 'mobile/ios/Stopfolio/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** An adaptive icon shows the central 72 of its 108 dp, and guarantees a circle of 66. */
const ADAPTIVE_SCALE = 0.66;

const rounded = createSvg(drawGround(228), drawMark());
const square = createSvg(drawGround(), drawMark());
const maskable = createSvg(drawGround(), scaleAboutCenter(drawMark(), 0.88));
const foreground = createSvg(scaleAboutCenter(drawMark(), ADAPTIVE_SCALE));
const monochrome = createSvg(scaleAboutCenter(drawMonochromeMark(), ADAPTIVE_SCALE));
const notification = createSvg(scaleAboutCenter(drawMonochromeMark(), 1.4));

const outputs: IconOutput[] = [
  { path: 'frontend/public/icon-192.png', svg: rounded, size: 192 },
  { path: 'frontend/public/icon-512.png', svg: rounded, size: 512 },
  { path: 'frontend/public/icon-maskable-512.png', svg: maskable, size: 512 },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, svg: square, size: ICON_CANVAS_SIZE },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    svg: rounded,
    size: 112 * scale,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    return [
      { path: `${mipmap}/ic_launcher.png`, svg: rounded, size: 48 * scale },
      { path: `${mipmap}/ic_launcher_foreground.png`, svg: foreground, size: 108 * scale },
      { path: `${mipmap}/ic_launcher_monochrome.png`, svg: monochrome, size: 108 * scale },
      {
        path: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
        svg: notification,
        size: 24 * scale,
      },
    ];
  }),
];

function writeOutput(path: string, content: string | Buffer): void {
  const absolutePath = join(__dirname, '../..', path);
  mkdirSync(dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, content);
}

async function writeIcons(): Promise<void> {
  writeOutput('frontend/public/icon.svg', rounded);
  for (const { path, svg, size } of outputs) {
    const image = sharp(Buffer.from(svg)).resize(size);
    // App Store Connect rejects an icon with an alpha channel.
    const output = svg === square ? image.removeAlpha() : image;
    writeOutput(path, await output.png({ compressionLevel: 9 }).toBuffer());
  }
  console.log(`Wrote ${outputs.length + 1} icons.`);
}

void writeIcons();
