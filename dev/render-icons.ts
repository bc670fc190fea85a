// Renders the app icons and the splash image from the mark. Run with `npm run generate:icons`.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { LOGO } from '@/constants/logo';
import { FIXED_COLORS } from '@/constants/theme';

interface IconFile {
  name: string;
  pixelSize: number;
  /** The mark's share of the image's width. */
  markScale: number;
  hasBackground?: boolean;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon', pixelSize: 1024, markScale: 0.68, hasBackground: true },
  // Android can crop an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon', pixelSize: 1024, markScale: 0.46 },
  { name: 'monochrome-icon', pixelSize: 432, markScale: 0.46 },
  { name: 'splash-icon', pixelSize: 1024, markScale: 0.62 },
  { name: 'notification-icon', pixelSize: 96, markScale: 1 },
];

function buildSvg({ markScale, hasBackground }: IconFile): string {
  const margin = (LOGO.size * (1 - markScale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${FIXED_COLORS.brand}"/>
      <stop offset="1" stop-color="${FIXED_COLORS.brandDarkest}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="${hasBackground ? 'url(#brand)' : 'none'}"/>
    <g transform="translate(${margin} ${margin}) scale(${markScale})">
      <path d="${LOGO.cornersPath}" fill="none" stroke="white"
        stroke-width="${LOGO.cornerStrokeWidth}" stroke-linecap="round"/>
      <path d="${LOGO.wrenchPath}" transform="${LOGO.wrenchTransform}"
        fill="white" fill-rule="evenodd"/>
    </g>
  </svg>`;
}

for (const file of ICON_FILES) {
  const renderer = new Resvg(buildSvg(file), { fitTo: { mode: 'width', value: file.pixelSize } });
  writeFileSync(`assets/images/${file.name}.png`, renderer.render().asPng());
}
