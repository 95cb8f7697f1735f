import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { BRAND_COLORS } from '../src/theme/colors';
import { MARK } from '../src/theme/mark';

interface IconDefinition {
  filePath: string;
  size: number;
  background: 'square' | 'rounded' | 'none';
  /** Below 1 where the platform crops the icon to a circle. */
  markScale?: number;
  markColor?: string;
}

const ICONS: IconDefinition[] = [
  { filePath: 'assets/icon.png', size: 1024, background: 'square', markScale: 0.9 },
  { filePath: 'assets/adaptive-icon.png', size: 1024, background: 'none', markScale: 0.6 },
  { filePath: 'assets/notification-icon.png', size: 96, background: 'none', markColor: 'white' },
  { filePath: 'assets/splash.png', size: 512, background: 'rounded' },
  { filePath: 'assets/favicon.png', size: 64, background: 'rounded' },
  { filePath: 'public/icons/icon-192.png', size: 192, background: 'rounded' },
  { filePath: 'public/icons/icon-512.png', size: 512, background: 'rounded' },
  { filePath: 'public/icons/maskable-512.png', size: 512, background: 'square', markScale: 0.8 },
];

function drawIcon({
  background,
  markScale = 1,
  markColor = BRAND_COLORS.onAccent,
}: IconDefinition): string {
  const { canvasSize, cornerRadius, paths } = MARK;
  const inset = (canvasSize * (1 - markScale)) / 2;
  const radius = background === 'rounded' ? cornerRadius : 0;
  const fill = background === 'none' ? 'none' : BRAND_COLORS.accent;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${canvasSize} ${canvasSize}">
      <rect width="100%" height="100%" rx="${radius}" fill="${fill}"/>
      <g transform="translate(${inset} ${inset}) scale(${markScale})">
        <path d="${paths.join('')}" fill="${markColor}"/>
      </g>
    </svg>`;
}

for (const icon of ICONS) {
  const image = new Resvg(drawIcon(icon), { fitTo: { mode: 'width', value: icon.size } });
  writeFileSync(icon.filePath, image.render().asPng());
}
