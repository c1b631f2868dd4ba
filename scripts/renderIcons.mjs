// Renders the launcher icons and the launch screen's logo from src/components/Logo.jsx.
import fs from 'node:fs/promises';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { transformFileAsync } from '@babel/core';
import { renderToStaticMarkup } from 'react-dom/server';
import * as jsxRuntime from 'react/jsx-runtime';
import sharp from 'sharp';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/Sightglass/Images.xcassets';
const ICON_BACKGROUND = '#189586';
const TRANSPARENT = '#00000000';

const projectDirectory = path.dirname(import.meta.dirname);

/** Evaluates the component with SVG's own elements in place of those of react-native-svg. */
async function loadLogo() {
  const { code } = await transformFileAsync(
    path.join(projectDirectory, 'src/components/Logo.jsx'),
    {
      configFile: false,
      presets: [
        ['module:@react-native/babel-preset', { enableBabelRuntime: false }],
      ],
    },
  );
  const modules = {
    'react/jsx-runtime': jsxRuntime,
    'react-native-svg': {
      __esModule: true,
      default: 'svg',
      Circle: 'circle',
      Path: 'path',
    },
  };
  const context = { exports: {}, require: name => modules[name] };
  runInNewContext(code, context);
  return context.exports.default;
}

const Logo = await loadLogo();

/** Writes a square PNG of `size` pixels with the logo, `logoSize` pixels wide, at its centre. */
async function writeImage(file, size, logoSize, background = TRANSPARENT) {
  const svg = renderToStaticMarkup(Logo({ size: logoSize }));
  const outputPath = path.join(projectDirectory, file);
  await fs.mkdir(path.dirname(outputPath), { recursive: true });
  const image = sharp({
    create: { width: size, height: size, channels: 4, background },
  }).composite([{ input: Buffer.from(svg) }]);
  // The App Store refuses an icon with an alpha channel.
  await (background === TRANSPARENT ? image : image.removeAlpha())
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

await writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  1024,
  820,
  ICON_BACKGROUND,
);
for (const scale of [2, 3]) {
  await writeImage(
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    144 * scale,
    144 * scale,
  );
}
// A launcher may mask all but the central 66 dp of an adaptive icon's 108 dp.
for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const resourceDirectory = `android/app/src/main/res/mipmap-${density}`;
  await writeImage(
    `${resourceDirectory}/ic_launcher_foreground.png`,
    108 * scale,
    60 * scale,
  );
  // Android 12 shows the central 192 dp of a 288 dp launch image.
  await writeImage(
    `${resourceDirectory}/launch_logo.png`,
    288 * scale,
    144 * scale,
  );
}
