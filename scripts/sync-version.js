const fs = require('node:fs');
const path = require('node:path');
const {version} = require('../package.json');
const {buildVersionFiles} = require('./native/versionFiles');

for (const {file, content} of buildVersionFiles(version)) {
  fs.writeFileSync(path.join(__dirname, '..', file), content);
  console.log(`Wrote version ${version} to ${file}`);
}
