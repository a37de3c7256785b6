import fs from 'node:fs';
import path from 'node:path';
import {listFiles, resolvePath} from './support/projectFiles';
import {
  getBuildSetting,
  getPhase,
  getPhases,
  getTarget,
  listDependencies,
  listPhaseFiles,
  listProjectConfigurationFiles,
  readInfoPlist,
  readPlist,
} from './support/xcodeProject';

const app = getTarget('Sandglow');
const extension = getTarget('SandglowWidgetExtension');

describe.each([app, extension])('target $name', target => {
  const resources = listPhaseFiles(target, 'PBXResourcesBuildPhase');

  test('compiles its own directory and the shared directory', () => {
    const expectedFiles = [target.name, 'SandglowShared'].flatMap(directory =>
      listFiles(`ios/${directory}`, /\.(swift|m)$/),
    );

    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual(
      expectedFiles.sort(),
    );
  });

  test('copies only resources that exist', () => {
    expect(resources.filter(file => !fs.existsSync(file))).toEqual([]);
  });

  test('bundles and registers every font', () => {
    const fonts = listFiles('src/assets/fonts', /\.ttf$/).sort();

    expect(resources).toEqual(expect.arrayContaining(fonts));
    expect(readInfoPlist(target).UIAppFonts).toEqual(
      fonts.map(file => path.basename(file)),
    );
  });

  test('is entitled to the App Group only', () => {
    const file = getBuildSetting(target, 'CODE_SIGN_ENTITLEMENTS');

    expect(readPlist(file)).toEqual({
      'com.apple.security.application-groups': ['group.app.sandglow'],
    });
  });

  test('bundles a privacy manifest that declares no collected data', () => {
    const file = resolvePath('ios', target.name, 'PrivacyInfo.xcprivacy');

    expect(resources).toContain(file);
    expect(readPlist(file)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test.each([
    ['CFBundleShortVersionString', 'MARKETING_VERSION'],
    ['CFBundleVersion', 'CURRENT_PROJECT_VERSION'],
  ])('takes %s from the project-level %s', (key, setting) => {
    expect(readInfoPlist(target)[key]).toBe(`$(${setting})`);
    expect(getBuildSetting(target, setting)).toBeUndefined();
  });
});

test('both project configurations are based on Version.xcconfig', () => {
  const file = resolvePath('ios/Version.xcconfig');

  expect(listProjectConfigurationFiles()).toEqual([file, file]);
});

test('the extension is a WidgetKit extension', () => {
  expect(extension.productType).toBe('com.apple.product-type.app-extension');
  expect(readInfoPlist(extension).NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('the bundle identifier of the extension extends that of the app', () => {
  const identifiers = [app, extension].map(target =>
    getBuildSetting(target, 'PRODUCT_BUNDLE_IDENTIFIER'),
  );

  expect(identifiers).toEqual(['app.sandglow', 'app.sandglow.widget']);
});

test('the app depends on the extension', () => {
  expect(listDependencies(app)).toEqual([extension]);
});

test('the app embeds the extension in its PlugIns directory', () => {
  const plugInsSubfolderSpec = 13;

  expect(getPhase(app, 'PBXCopyFilesBuildPhase').dstSubfolderSpec).toBe(
    plugInsSubfolderSpec,
  );
  expect(listPhaseFiles(app, 'PBXCopyFilesBuildPhase')).toEqual([
    expect.stringMatching(/SandglowWidgetExtension\.appex$/),
  ]);
});

// Xcode can report a dependency cycle when it follows the script phases.
test('the embed phase directly follows the resources phase', () => {
  const phaseTypes = getPhases(app).map(phase => phase.isa);
  const resourcesIndex = phaseTypes.indexOf('PBXResourcesBuildPhase');

  expect(phaseTypes[resourcesIndex + 1]).toBe('PBXCopyFilesBuildPhase');
});

test('the app registers the URL scheme that a widget tap opens', () => {
  expect(readInfoPlist(app).CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['sandglow']},
  ]);
});

test('the app adopts the scene life cycle', () => {
  const {UISceneConfigurations} = readInfoPlist(app).UIApplicationSceneManifest;

  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
});

test('the app is dark and portrait', () => {
  expect(readInfoPlist(app)).toMatchObject({
    UIUserInterfaceStyle: 'Dark',
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  });
});

test('the app has usage descriptions for the camera and the photo library only', () => {
  const descriptions = Object.entries(readInfoPlist(app)).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('photo'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photo'),
  });
});
