// Makes both platforms' icons and launch marks from app-icon.svg. The result is committed.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser} from '@xmldom/xmldom';
import sharp from 'sharp';

const ROOT = path.join(__dirname, '..');
const ANDROID = path.join(ROOT, 'android/app/src/main/res');
const IOS = path.join(ROOT, 'ios/Serambi/Images.xcassets');
const SIZE = 512;
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const icon = readFileSync(path.join(ROOT, 'src/assets/icons/app-icon.svg'));
/** The icon's paths are the mosque, without its ground. */
const mosque = [
  ...new DOMParser()
    .parseFromString(icon.toString(), 'image/svg+xml')
    .getElementsByTagName('path'),
];

const svgOf = (shapes: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">${shapes}</svg>`,
  );

function writeVector(name: string, dp: number, scale: number, colour?: string) {
  const paths = mosque.map(
    shape => `
        <path
            android:fillColor="${colour ?? shape.getAttribute('fill')}"
            android:pathData="${shape.getAttribute('d')}" />`,
  );
  writeFileSync(
    path.join(ANDROID, `drawable/${name}.xml`),
    `<?xml version="1.0" encoding="utf-8"?>
<!-- Made by scripts/buildIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${SIZE}"
    android:viewportHeight="${SIZE}">
    <group
        android:pivotX="${SIZE / 2}"
        android:pivotY="${SIZE / 2}"
        android:scaleX="${scale}"
        android:scaleY="${scale}">${paths.join('')}
    </group>
</vector>
`,
  );
}

async function writeAndroid() {
  // A launcher may cut away everything outside the middle 66 dp.
  writeVector('ic_launcher_foreground', 108, 0.62);
  writeVector('ic_notification', 24, 1.25, '#FFFFFF');
  // Android 7 has no adaptive icons.
  const corners = svgOf(`<rect width="${SIZE}" height="${SIZE}" rx="96"/>`);
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const pixels = 48 * scale;
    const mask = await sharp(corners).resize(pixels).toBuffer();
    await sharp(icon)
      .resize(pixels)
      .composite([{input: mask, blend: 'dest-in'}])
      .toFile(path.join(ANDROID, `mipmap-${density}/ic_launcher.png`));
  }
}

async function writeIos() {
  // The App Store refuses an icon that has an alpha channel.
  await sharp(icon)
    .resize(1024)
    .removeAlpha()
    .toFile(path.join(IOS, 'AppIcon.appiconset/AppIcon.png'));
  for (const scale of [2, 3]) {
    await sharp(svgOf(mosque.join('')))
      .resize(200 * scale)
      .toFile(path.join(IOS, `LaunchMark.imageset/LaunchMark@${scale}x.png`));
  }
}

writeAndroid().then(writeIos);
