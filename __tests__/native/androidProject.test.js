import fs from 'node:fs';
import {
  listDefinedResources,
  listReferencedResources,
  readManifest,
  readXmlResource,
} from './support/androidProject';
import {resolvePath} from './support/projectFiles';

const manifest = readManifest('main');
const [application] = manifest.application;
const [activity] = application.activity;

const readProviderInfo = receiver =>
  readXmlResource(
    receiver['meta-data'].find(
      ({name}) => name === 'android.appwidget.provider',
    ).resource,
  );

test('the main manifest requests only what Metro and reminders need', () => {
  const requested = manifest['uses-permission'].filter(
    ({node}) => node !== 'remove',
  );

  expect(requested.map(({name}) => name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test.each([
  ['release', 'INTERNET'],
  ['main', 'READ_EXTERNAL_STORAGE'],
  ['main', 'WRITE_EXTERNAL_STORAGE'],
])('the %s manifest removes %s', (sourceSet, permission) => {
  expect(readManifest(sourceSet)['uses-permission']).toContainEqual({
    name: `android.permission.${permission}`,
    node: 'remove',
  });
});

test('backup is disabled', () => {
  expect(application.allowBackup).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes all app storage',
  section => {
    const [rules] = readXmlResource(application.dataExtractionRules)[section];

    expect(rules).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
        domain => ({domain, path: '.'}),
      ),
    });
  },
);

test('the running activity receives sandglow://home', () => {
  expect(activity.launchMode).toBe('singleTask');
  expect(activity['intent-filter']).toContainEqual({
    action: [{name: 'android.intent.action.VIEW'}],
    category: [{name: 'android.intent.category.DEFAULT'}],
    data: [{scheme: 'sandglow', host: 'home'}],
  });
});

test('the activity is portrait', () => {
  expect(activity.screenOrientation).toBe('portrait');
});

test.each([application, activity, ...application.receiver])(
  'component $name has a source file',
  ({name}) => {
    const file = `app.sandglow${name}`.replaceAll('.', '/') + '.kt';

    expect(fs.existsSync(resolvePath('android/app/src/main/java', file))).toBe(
      true,
    );
  },
);

test('the widget picker offers a small, a medium and a large size', () => {
  const cellSizes = application.receiver
    .map(readProviderInfo)
    .map(info => `${info.targetCellWidth}x${info.targetCellHeight}`);

  expect(cellSizes).toEqual(['2x2', '4x2', '4x4']);
});

describe.each(application.receiver)('receiver $name', receiver => {
  test('is updated every 30 minutes', () => {
    expect(receiver['intent-filter']).toEqual([
      {action: [{name: 'android.appwidget.action.APPWIDGET_UPDATE'}]},
    ]);
    expect(readProviderInfo(receiver).updatePeriodMillis).toBe('1800000');
  });

  test('has a description and both kinds of preview', () => {
    expect(readProviderInfo(receiver)).toMatchObject({
      description: expect.stringMatching(/^@string\//),
      previewImage: expect.stringMatching(/^@drawable\//),
      previewLayout: expect.stringMatching(/^@layout\//),
    });
  });
});

test('every resource that an XML file references is defined', () => {
  const defined = listDefinedResources();
  const referenced = listReferencedResources();

  expect(referenced).toContain('@mipmap/ic_launcher_monochrome');
  expect(referenced.filter(name => !defined.includes(name))).toEqual([]);
});

test('the resource shrinker keeps the notification icon', () => {
  expect(readXmlResource('@raw/sandglow_keep').keep).toBe(
    '@drawable/ic_notification',
  );
});
