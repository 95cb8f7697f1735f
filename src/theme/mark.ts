/**
 * The Fairlead mark on a square canvas: containers stacked into an F, on a hull. The header, the
 * app icons and the splash screen are all drawn from these paths.
 */
export const MARK = {
  canvasSize: 64,
  cornerRadius: 16,
  paths: [
    'M18 12h8v8h-8zM28 12h18v8H28z',
    'M18 22h22v8H18z',
    'M18 32h8v8h-8z',
    'M10 42h30l3-3h13l-7.2 12.1A4 4 0 0 1 45.4 53H17a4 4 0 0 1-3.7-2.5z',
  ],
};
