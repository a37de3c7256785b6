// Builds the release bundle of each platform and compiles it with hermesc.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.join(__dirname, '..');
const modulesDirectory = path.join(projectDirectory, 'node_modules');
const cliPath = path.join(modulesDirectory, 'react-native/cli.js');
const hermescPath = path.join(
  modulesDirectory,
  'hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

const runCommand = (command, args) =>
  execFileSync(command, args, {cwd: projectDirectory, stdio: 'inherit'});

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  fs.mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    cliPath,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${platform}: ${fs.statSync(bytecodePath).size} bytecode bytes`);
}
