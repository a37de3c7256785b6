// Renders every PNG of the native projects from the SVG files in src/assets.
const fs = require('node:fs');
const path = require('node:path');
const {
  renderAsset,
  renderMonochromeIcon,
  renderOpaqueIcon,
  renderRoundIcon,
} = require('./native/artwork');
const {renderWidgetPreviews} = require('./native/widgetPreviews');

const DENSITY_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_LOGO_WIDTH = 720;
const WIDGET_CAT_WIDTH = 400;

const writeImages = (directory, imagesByPath) => {
  for (const [imagePath, image] of Object.entries(imagesByPath)) {
    const file = path.join(__dirname, '..', directory, imagePath);
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, image);
    console.log(`Wrote ${directory}/${imagePath}`);
  }
};

const generateIosImages = async () => {
  writeImages('ios/Sandglow/Images.xcassets', {
    // App Store Connect rejects an icon that has an alpha channel.
    'AppIcon.appiconset/AppIcon.png': await renderOpaqueIcon(1024),
    'LaunchLogo.imageset/LaunchLogo.png': await renderAsset(
      'logo.svg',
      LAUNCH_LOGO_WIDTH,
    ),
  });
  writeImages('ios/SandglowWidgetExtension/Assets.xcassets', {
    'SleepingCat.imageset/SleepingCat.png': await renderAsset(
      'sleeping-cat.svg',
      WIDGET_CAT_WIDTH,
    ),
  });
};

const generateAndroidImages = async () => {
  const resourceDirectory = 'android/app/src/main/res';
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    writeImages(`${resourceDirectory}/mipmap-${density}`, {
      'ic_launcher.png': await renderRoundIcon(48 * scale),
      'ic_launcher_foreground.png': await renderAsset('logo.svg', 108 * scale),
      'ic_launcher_monochrome.png': await renderMonochromeIcon(108 * scale),
    });
    writeImages(`${resourceDirectory}/drawable-${density}`, {
      'ic_notification.png': await renderAsset(
        'logo-monochrome.svg',
        24 * scale,
      ),
    });
  }
  const previews = await renderWidgetPreviews();
  writeImages(`${resourceDirectory}/drawable-nodpi`, {
    'launch_logo.png': await renderAsset('logo.svg', LAUNCH_LOGO_WIDTH),
    'sleeping_cat.png': await renderAsset('sleeping-cat.svg', WIDGET_CAT_WIDTH),
    'widget_preview_small.png': previews.small,
    'widget_preview_medium.png': previews.medium,
    'widget_preview_large.png': previews.large,
  });
};

generateIosImages().then(generateAndroidImages);
