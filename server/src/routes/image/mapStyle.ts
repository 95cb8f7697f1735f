import { ROUTE_IMAGE_ASPECT_RATIO } from '@fairlead/domain/routes/routeEndpoints';

/** Part of every image URL. Increase it when the drawing changes, since clients cache for good. */
export const MAP_STYLE_VERSION = 2;

/** In points on a phone. The PNG has `PIXEL_RATIO` pixels to a point. */
export const MAP_WIDTH = 360;
export const MAP_HEIGHT = MAP_WIDTH / ROUTE_IMAGE_ASPECT_RATIO;
export const PIXEL_RATIO = 3;

export const PALETTES = {
  light: {
    sea: '#CDE6ED',
    land: '#FBFCFC',
    path: '#0097A3',
    port: '#FFFFFF',
    portOutline: '#00707A',
    label: '#111827',
    labelHalo: '#F4FAFB',
    leader: '#374151',
  },
  dark: {
    sea: '#0E1A1F',
    land: '#2E3239',
    path: '#05E6F2',
    port: '#04282B',
    portOutline: '#5EEAF4',
    label: '#F4F4F5',
    labelHalo: '#161E23',
    leader: '#D4D4D8',
  },
};

export type ColorScheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[ColorScheme];
