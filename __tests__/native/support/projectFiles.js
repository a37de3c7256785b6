// CommonJS, because scripts/test-native.js loads it without Babel.
const fs = require('node:fs');
const path = require('node:path');

const resolvePath = (...segments) =>
  path.resolve(__dirname, '../../..', ...segments);

const readText = (...segments) =>
  fs.readFileSync(resolvePath(...segments), 'utf8');

// Returns the absolute paths under directory that match pattern.
const listFiles = (directory, pattern) =>
  fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .filter(file => pattern.test(file))
    .map(file => resolvePath(directory, file));

module.exports = {listFiles, readText, resolvePath};
