// Draws the images for Android's widget picker. Coordinates are in dp.
const path = require('node:path');
const sharp = require('sharp');
const {ASSET_DIRECTORY, BACKGROUND, renderAsset} = require('./artwork');

const PIXELS_PER_DP = 3;
const ACCENT = '#E8B84A';
const SAMPLE_RINGS = [
  {name: 'Upstairs', fill: 0.7, colour: '#E4AA46'},
  {name: 'Laundry', fill: 0.8, colour: '#E5AF47'},
  {name: 'Hallway', fill: 0.9, colour: '#E7B349'},
  {name: 'Porch', fill: 1, colour: ACCENT},
];
const TEXT_STYLES = {
  caption: {weight: 'SemiBold', size: 12, colour: ACCENT},
  title: {weight: 'Bold', size: 20, colour: '#F3EFE0'},
  chip: {weight: 'Bold', size: 13, colour: ACCENT},
  boxName: {weight: 'Regular', size: 12, colour: '#B9B1A3', isCentred: true},
};
const SPARKLES_PATH =
  'M12 2.5l2.3 7.2 7.2 2.3-7.2 2.3-2.3 7.2-2.3-7.2L2.5 12l7.2-2.3ZM20 2v4M18 4h4M4 18.5v3M2.5 20h3';

const toPixels = dp => Math.round(dp * PIXELS_PER_DP);

const createLayer = (input, x, y) => ({
  input,
  left: toPixels(x),
  top: toPixels(y),
});

const createSvg = (width, height, content) =>
  Buffer.from(
    `<svg width="${toPixels(width)}" height="${toPixels(height)}" viewBox="0 0 ${width} ${height}"
       fill="none" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`,
  );

const drawText = async (text, {weight, size, colour, isCentred}, x, y) => {
  const fontFileName = `PlusJakartaSans-${weight}.ttf`;
  const {data, info} = await sharp({
    text: {
      text: `<span foreground="${colour}">${text}</span>`,
      font: `Plus Jakarta Sans, ${weight} ${toPixels(size)}`,
      fontfile: path.join(ASSET_DIRECTORY, 'fonts', fontFileName),
      rgba: true,
    },
  })
    .png()
    .toBuffer({resolveWithObject: true});
  const width = info.width / PIXELS_PER_DP;
  return createLayer(data, isCentred ? x - width / 2 : x, y);
};

const drawRing = ({fill, colour}, diameter, x, y) => {
  const centre = diameter / 2;
  const strokeWidth = diameter * 0.09;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const geometry = `cx="${centre}" cy="${centre}" r="${radius}" stroke-width="${strokeWidth}"`;
  const content = `
    <circle ${geometry} stroke="#453E35"/>
    <circle ${geometry} stroke="${colour}" transform="rotate(-90 ${centre} ${centre})"
      stroke-dasharray="${circumference * fill} ${circumference}"/>`;
  return createLayer(createSvg(diameter, diameter, content), x, y);
};

const drawHouseholdRing = async (x, y) => {
  const cat = await renderAsset('sleeping-cat.svg', toPixels(80));
  return [
    drawRing(SAMPLE_RINGS[0], 128, x, y),
    createLayer(cat, x + 24, y + 36),
  ];
};

const drawStreakChip = async (x, y) => {
  const content = `
    <rect x=".5" y=".5" width="127" height="31" rx="15.5"
      fill="${ACCENT}" fill-opacity=".16" stroke="${ACCENT}" stroke-opacity=".34"/>
    <path d="${SPARKLES_PATH}" transform="translate(11 9) scale(.58)"
      stroke="${ACCENT}" stroke-width="2"/>`;
  return [
    createLayer(createSvg(128, 32, content), x, y),
    await drawText('12 days fresh', TEXT_STYLES.chip, x + 32, y + 11),
  ];
};

const drawSummary = async y => [
  ...(await drawHouseholdRing(16, y)),
  await drawText('Needs you most', TEXT_STYLES.caption, 164, y + 22),
  await drawText(SAMPLE_RINGS[0].name, TEXT_STYLES.title, 164, y + 43),
  ...(await drawStreakChip(164, y + 75)),
];

const drawBoxRow = async y => {
  const divider = '<rect width="288" height="1" fill="#F3EFE0" opacity=".1"/>';
  const layers = [createLayer(createSvg(288, 1, divider), 16, y)];
  for (const [index, ring] of SAMPLE_RINGS.entries()) {
    const centreX = 52 + index * 72;
    layers.push(
      drawRing(ring, 44, centreX - 22, y + 20),
      await drawText(ring.name, TEXT_STYLES.boxName, centreX, y + 74),
    );
  }
  return layers;
};

const renderCard = (width, height, layers) => {
  const card = `<rect width="${width}" height="${height}" rx="20" fill="${BACKGROUND}"/>`;
  return sharp(createSvg(width, height, card))
    .composite(layers)
    .png()
    .toBuffer();
};

const renderWidgetPreviews = async () => ({
  small: await renderCard(160, 160, await drawHouseholdRing(16, 16)),
  medium: await renderCard(320, 160, await drawSummary(16)),
  large: await renderCard(320, 290, [
    ...(await drawSummary(26)),
    ...(await drawBoxRow(180)),
  ]),
});

module.exports = {renderWidgetPreviews};
