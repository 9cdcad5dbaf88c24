import sharp from 'sharp';

const BRAND_GREEN = '#2E7D32';

/** `markScale` is the share of the image that assets/mark.svg takes. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, markScale: 1, isOpaque: true },
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.75, isOpaque: false },
  { path: 'assets/splash-icon.png', size: 1024, markScale: 1, isOpaque: false },
  { path: 'assets/notification-icon.png', size: 96, markScale: 1, isOpaque: false },
  { path: 'assets/mark.png', size: 240, markScale: 1, isOpaque: false },
  { path: 'public/icon.png', size: 512, markScale: 1, isOpaque: true },
];

async function renderIcons() {
  for (const { path, size, markScale, isOpaque } of ICONS) {
    const margin = (size * (1 - markScale)) / 2;
    await sharp('assets/mark.svg')
      .resize(size * markScale)
      .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#00000000' })
      .flatten(isOpaque && { background: BRAND_GREEN })
      .toFile(path);
  }
}

void renderIcons();
