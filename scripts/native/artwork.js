const path = require('node:path');
const sharp = require('sharp');

const ASSET_DIRECTORY = path.join(__dirname, '../../src/assets');
const BACKGROUND = '#2B2825';
const TRANSPARENT = '#00000000';

// An adaptive icon has a canvas of 108 units, of which a launcher shows 72.
const CANVAS_UNITS = 108;
const VISIBLE_UNITS = 72;
const MONOCHROME_UNITS = 56;

// Every function here resolves to a PNG buffer.

const renderAsset = (fileName, width) =>
  sharp(path.join(ASSET_DIRECTORY, fileName)).resize({width}).png().toBuffer();

const renderOpaqueIcon = async size => {
  const canvasSize = (size * CANVAS_UNITS) / VISIBLE_UNITS;
  const offset = (canvasSize - size) / 2;
  return sharp(await renderAsset('logo.svg', canvasSize))
    .extract({left: offset, top: offset, width: size, height: size})
    .flatten({background: BACKGROUND})
    .toBuffer();
};

const renderRoundIcon = async size => {
  const mask = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return sharp(await renderOpaqueIcon(size))
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}])
    .toBuffer();
};

const renderMonochromeIcon = async size => {
  const logoSize = Math.round((size * MONOCHROME_UNITS) / CANVAS_UNITS);
  return sharp({
    create: {width: size, height: size, channels: 4, background: TRANSPARENT},
  })
    .composite([{input: await renderAsset('logo-monochrome.svg', logoSize)}])
    .png()
    .toBuffer();
};

module.exports = {
  ASSET_DIRECTORY,
  BACKGROUND,
  renderAsset,
  renderMonochromeIcon,
  renderOpaqueIcon,
  renderRoundIcon,
};
