import sharp from 'sharp';
import {listFiles, readText, resolvePath} from './support/projectFiles';

test('the iOS app icon is 1024 px square without an alpha channel', async () => {
  const file = resolvePath(
    'ios/Sandglow/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(await sharp(file).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test.each([
  'ios/Sandglow/Images.xcassets/AppIcon.appiconset',
  'ios/Sandglow/Images.xcassets/LaunchLogo.imageset',
  'ios/SandglowWidgetExtension/Assets.xcassets/SleepingCat.imageset',
])('%s lists the images in its directory', directory => {
  const {images} = JSON.parse(readText(directory, 'Contents.json'));

  expect(images.map(({filename}) => resolvePath(directory, filename))).toEqual(
    listFiles(directory, /\.png$/),
  );
});

// Android draws an opaque notification icon as a blank square.
test.each([
  ['mdpi', 24],
  ['hdpi', 36],
  ['xhdpi', 48],
  ['xxhdpi', 72],
  ['xxxhdpi', 96],
])(
  'the %s notification icon is %i px with transparency',
  async (density, size) => {
    const image = sharp(
      resolvePath(
        `android/app/src/main/res/drawable-${density}/ic_notification.png`,
      ),
    );

    expect(await image.metadata()).toMatchObject({width: size, height: size});
    expect((await image.stats()).isOpaque).toBe(false);
  },
);
