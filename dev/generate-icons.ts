import { mkdir, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import colors from '@rumfa/contract/core/colors.json';
import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '../mobile/constants/logo';

const OUTPUT_DIRECTORY = new URL('../mobile/assets/images/', import.meta.url);

interface IconStyle {
  sizePixels: number;
  /** The fraction of the icon's width that the logo takes. */
  logoScale: number;
  foreground: string;
  background: string;
}

const ICONS: Record<string, IconStyle> = {
  'icon.png': {
    sizePixels: 1024,
    logoScale: 0.68,
    foreground: colors.ink,
    background: colors.brand,
  },
  // Android masks an adaptive icon to its central 66%.
  'adaptive-icon.png': {
    sizePixels: 1024,
    logoScale: 0.5,
    foreground: colors.ink,
    background: 'none',
  },
  'splash.png': { sizePixels: 512, logoScale: 0.8, foreground: colors.ink, background: 'none' },
  // Android uses only the alpha channel of a notification icon.
  'notification-icon.png': {
    sizePixels: 96,
    logoScale: 1,
    foreground: colors.paper,
    background: 'none',
  },
};

function renderSvg({ sizePixels, logoScale, foreground, background }: IconStyle): string {
  const size = LOGO_VIEW_BOX_SIZE / logoScale;
  const offset = (size - LOGO_VIEW_BOX_SIZE) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 ${size} ${size}">
    <rect width="100%" height="100%" fill="${background}"/>
    <path transform="translate(${offset} ${offset})" fill="${foreground}" d="${LOGO_PATH}"/>
  </svg>`;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, style] of Object.entries(ICONS)) {
  const png = await sharp(Buffer.from(renderSvg(style)))
    .png()
    .toBuffer();
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), png);
}
