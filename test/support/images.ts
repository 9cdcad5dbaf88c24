import sharp from 'sharp';

/** Draws a landscape: sky above, and hills of `hillColor` below. */
export function drawLandscape({ width = 800, height = 600, hillColor = '#3F7D4E' } = {}) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 40 30" preserveAspectRatio="none">
    <rect width="40" height="30" fill="#8EC5F0"/><circle cx="30" cy="8" r="3" fill="#FFE082"/>
    <path d="M0 20Q10 10 20 19T40 17V30H0Z" fill="${hillColor}"/></svg>`),
  );
}

export const createJpeg = (options) => drawLandscape(options).jpeg().toBuffer();
