import { Resvg } from '@resvg/resvg-js';

export const LABEL_FONT_SIZE = 10;
export const LABEL_FONT_ATTRIBUTES = `font-family="Inter" font-weight="600" font-size="${LABEL_FONT_SIZE}"`;

/** Inter comes from its package, so text renders on a server with no system fonts. */
export const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: [require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')],
};

/** Also drops control characters, which XML cannot hold even when they are escaped. */
export function escapeXml(text: string): string {
  return text
    .replace(/\p{C}/gu, '')
    .replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function measureLabelWidth(text: string): number {
  const element = `<text ${LABEL_FONT_ATTRIBUTES}>${escapeXml(text)}</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1">${element}</svg>`;
  return new Resvg(svg, { font: FONT_OPTIONS }).getBBox()?.width ?? 0;
}
