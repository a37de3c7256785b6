const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {
  listFiles,
  resolvePath,
} = require('../../__tests__/native/support/projectFiles');

const OUTPUT_DIRECTORY = resolvePath('build/native');
const RUNNER_DIRECTORY = resolvePath('__tests__/native/runners');
const {GSON_JAR = '/usr/share/java/gson.jar', SWIFT_LAUNCHER} = process.env;

const runCommand = (command, args, input = '') => {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    cwd: resolvePath(),
    encoding: 'utf8',
    input,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(`${command} is not on PATH; see docs/widgets.md`);
  }
  if (status !== 0) {
    throw new Error(
      `${command} exited with status ${status}\n${stdout}${stderr}`,
      {cause: error},
    );
  }
  return stdout;
};

const runSwiftCommand = (command, args, input) =>
  SWIFT_LAUNCHER
    ? runCommand(SWIFT_LAUNCHER, [command, ...args], input)
    : runCommand(command, args, input);

const createOutputPath = fileName => {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  return path.join(OUTPUT_DIRECTORY, fileName);
};

const checkSwiftSyntax = () => {
  const files = [
    'Sandglow',
    'SandglowShared',
    'SandglowWidgetExtension',
  ].flatMap(directory => listFiles(`ios/${directory}`, /\.swift$/));
  runSwiftCommand('swiftc', ['-parse', ...files]);
};

const checkKotlinSyntax = () => {
  runCommand('ktlint', [
    ...listFiles('android/app/src', /\.kt$/),
    ...listFiles(RUNNER_DIRECTORY, /\.kt$/),
  ]);
};

// Both compile functions return (args, input) => the runner's standard output.

const compileSwiftRunner = () => {
  const executable = createOutputPath('swift-runner');
  runSwiftCommand('swiftc', [
    ...listFiles('ios/SandglowWidgetExtension/Model', /\.swift$/),
    path.join(RUNNER_DIRECTORY, 'VectorRunner.swift'),
    '-warnings-as-errors',
    '-o',
    executable,
  ]);
  return (args, input) => runSwiftCommand(executable, args, input);
};

const compileKotlinRunner = () => {
  if (!fs.existsSync(GSON_JAR)) {
    throw new Error(`GSON_JAR ${GSON_JAR} does not exist; see docs/widgets.md`);
  }
  const jar = createOutputPath('kotlin-runner.jar');
  runCommand('kotlinc', [
    ...listFiles(
      'android/app/src/main/java/app/sandglow/widget/model',
      /\.kt$/,
    ),
    path.join(RUNNER_DIRECTORY, 'VectorRunner.kt'),
    '-Werror',
    '-include-runtime',
    '-classpath',
    GSON_JAR,
    '-d',
    jar,
  ]);
  const classpath = [jar, GSON_JAR].join(path.delimiter);
  const mainClass = 'app.sandglow.widget.model.VectorRunnerKt';
  return (args, input) =>
    runCommand('java', ['-classpath', classpath, mainClass, ...args], input);
};

module.exports = {
  checkKotlinSyntax,
  checkSwiftSyntax,
  compileKotlinRunner,
  compileSwiftRunner,
};
