const NOTICE = 'Generated from package.json by `npm run sync-version`.';

// Both stores require a build number that increases with every release.
const calculateBuildNumber = version => {
  const match = /^(\d+)\.(\d{1,2})\.(\d{1,2})$/.exec(version);
  if (!match) {
    throw new Error(
      `Unsupported version ${version}; expected MAJOR.MINOR.PATCH with MINOR and PATCH below 100`,
    );
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 10000 + minor * 100 + patch;
};

const buildVersionFiles = version => {
  const buildNumber = calculateBuildNumber(version);
  return [
    {
      file: 'android/version.properties',
      content: `# ${NOTICE}\nversionName=${version}\nversionCode=${buildNumber}\n`,
    },
    {
      file: 'ios/Version.xcconfig',
      content: `// ${NOTICE}\nMARKETING_VERSION = ${version}\nCURRENT_PROJECT_VERSION = ${buildNumber}\n`,
    },
  ];
};

module.exports = {buildVersionFiles, calculateBuildNumber};
