/**
 * The Fairlead mark, as strokes on a square canvas: the oval deck fitting of that name, and a
 * mooring line that runs through it like a wave. The header and the app icons are drawn from this.
 */
export const MARK = {
  canvasSize: 64,
  cornerRadius: 16,
  strokeWidth: 5,
  paths: [
    'M21.5 19.5C23.5 14.8 27.4 12 32 12c7.2 0 12.5 6.6 12.5 16v1',
    'M42.5 44.5C40.5 49.2 36.6 52 32 52c-7.2 0-12.5-6.6-12.5-16v-1',
    'M8 32c6-7 15-7 24 0s18 7 24 0',
  ],
};
