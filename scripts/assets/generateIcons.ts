/** Renders the app icons and splash logos of both platforms from assets/branding/mark.svg. */

import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MARK_PATH = path.join(PROJECT_DIRECTORY, 'assets/branding/mark.svg');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/PureThird/Images.xcassets';

const BACKGROUND_COLOR = '#000000';
const TRANSPARENT = '#00000000';

/** Larger than any output, so that every image is scaled down. */
const SOURCE_SIZE_PX = 2000;
/** The part of the mark inside its frame. On an icon, the system's mask is the frame. */
const GLYPH_REGION = { left: 300, top: 300, width: 1400, height: 1400 };

const ANDROID_SCALE_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];

/** A square image centred on a square canvas. */
interface Layout {
  canvasDp: number;
  imageDp: number;
}

/** The glyph stays inside the adaptive icon's safe zone, a circle of 66 dp. */
const ANDROID_FOREGROUND: Layout = { canvasDp: 108, imageDp: 56 };
const ANDROID_LEGACY_ICON: Layout = { canvasDp: 48, imageDp: 48 };
/** The canvas size is fixed by Android's splash screen API. */
const ANDROID_SPLASH: Layout = { canvasDp: 288, imageDp: 108 };
const IOS_ICON: Layout = { canvasDp: 1024, imageDp: 800 };
const IOS_SPLASH: Layout = { canvasDp: 108, imageDp: 108 };

function createImage(
  source: Buffer,
  { canvasDp, imageDp }: Layout,
  scale: number,
  background: string = TRANSPARENT,
): Sharp {
  const margin = ((canvasDp - imageDp) / 2) * scale;
  return sharp(source)
    .resize(imageDp * scale)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background,
    });
}

async function writeImage(image: Sharp, relativePath: string): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
  console.log(relativePath);
}

/** Android 7 draws an icon without a mask or a background, so this fills the frame. */
function fillFrame(mark: Buffer): Promise<Buffer> {
  const fill = `<svg width="${SOURCE_SIZE_PX}" height="${SOURCE_SIZE_PX}" viewBox="0 0 100 100">
    <rect x="2" y="2" width="96" height="96" rx="24" fill="${BACKGROUND_COLOR}"/>
  </svg>`;
  return sharp(Buffer.from(fill))
    .composite([{ input: mark }])
    .png()
    .toBuffer();
}

async function writeAndroidImages(mark: Buffer, glyph: Buffer): Promise<void> {
  const filledMark = await fillFrame(mark);
  for (const [density, scale] of Object.entries(ANDROID_SCALE_BY_DENSITY)) {
    await writeImage(
      createImage(glyph, ANDROID_FOREGROUND, scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writeImage(
      createImage(filledMark, ANDROID_LEGACY_ICON, scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );
    await writeImage(
      createImage(mark, ANDROID_SPLASH, scale),
      `${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`,
    );
  }
}

async function writeIosImages(mark: Buffer, glyph: Buffer): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await writeImage(
    createImage(glyph, IOS_ICON, 1, BACKGROUND_COLOR).flatten({
      background: BACKGROUND_COLOR,
    }),
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writeImage(
      createImage(mark, IOS_SPLASH, scale),
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

async function generateIcons(): Promise<void> {
  const mark = await sharp(MARK_PATH).resize(SOURCE_SIZE_PX).png().toBuffer();
  const glyph = await sharp(mark).extract(GLYPH_REGION).toBuffer();
  await writeAndroidImages(mark, glyph);
  await writeIosImages(mark, glyph);
}

generateIcons();
