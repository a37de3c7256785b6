const path = require('node:path');
const sharp = require('sharp');

const DRAWING_PATH = path.join(__dirname, '../../src/assets/sleeping-cat.svg');

// A 2000 x 1400 picture, in the form that Playwright's file chooser takes.
const createPhotoFile = async () => ({
  name: 'cat.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(DRAWING_PATH)
    .resize(2000)
    .flatten({background: '#6F8A7B'})
    .jpeg()
    .toBuffer(),
});

module.exports = {createPhotoFile};
