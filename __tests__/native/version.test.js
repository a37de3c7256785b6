import packageManifest from '../../package.json';
import {
  buildVersionFiles,
  calculateBuildNumber,
} from '../../scripts/native/versionFiles';
import {readText} from './support/projectFiles';

test.each([
  ['1.0.0', 10000],
  ['1.2.3', 10203],
  ['1.99.99', 19999],
  ['12.0.0', 120000],
])('calculateBuildNumber maps %s to %i', (version, expected) => {
  expect(calculateBuildNumber(version)).toBe(expected);
});

test.each(['1.0', '1.100.0', '1.0.100', '1.0.0-beta.1'])(
  'calculateBuildNumber rejects %s',
  version => {
    expect(() => calculateBuildNumber(version)).toThrow(
      `Unsupported version ${version}`,
    );
  },
);

test.each(buildVersionFiles(packageManifest.version))(
  '$file is in sync with package.json',
  ({file, content}) => {
    expect(readText(file)).toBe(content);
  },
);
