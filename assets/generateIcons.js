// Renders the PNG files in this directory from logo.svg.
const { join } = require('node:path');
const sharp = require('sharp');

const { expo } = require('../app.json');

const PAPER = expo.android.adaptiveIcon.backgroundColor;
const TRANSPARENT = '#00000000';
// Android guarantees only a centered circle of 66/108 of an adaptive icon.
const ADAPTIVE_LOGO_SIZE = 550;

const ICONS = [
  { name: 'icon.png', size: 1024, logoSize: 940, background: PAPER },
  { name: 'adaptive-icon.png', size: 1024, logoSize: ADAPTIVE_LOGO_SIZE },
  { name: 'splash.png', size: 1024, logoSize: 1024 },
];

async function generateIcons() {
  for (const { name, size, logoSize, background } of ICONS) {
    const margin = (size - logoSize) / 2;
    await sharp(join(__dirname, 'logo.svg'))
      .resize(logoSize)
      .flatten(background ? { background } : false)
      .extend({
        top: margin,
        right: margin,
        bottom: margin,
        left: margin,
        background: background ?? TRANSPARENT,
      })
      .toFile(join(__dirname, name));
  }
}

generateIcons();
