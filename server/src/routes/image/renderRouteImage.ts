import type { Coordinates } from '@fairlead/domain/common/coordinates';
import type { PortMarker } from '@fairlead/domain/routes/rotation';
import { geoGraticule, geoPath, type GeoProjection } from 'd3-geo';
import { getLand, toPosition } from '../geography';
import type { PlacedLabel, Point } from './labelCandidates';
import {
  escapeXml,
  FONT_OPTIONS,
  LABEL_FONT_ATTRIBUTES,
  LABEL_FONT_SIZE,
  measureLabelWidth,
} from './labelFont';
import { placeLabels } from './labelLayout';
import {
  MAP_HEIGHT,
  MAP_WIDTH,
  PALETTES,
  PIXEL_RATIO,
  type ColorScheme,
  type Palette,
} from './mapStyle';
import { createProjection, samplePath } from './projection';
import { rasterizeSvg } from './rasterize';

/** From the middle of a line of Inter down to its baseline. */
const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.36;

/** Everything that determines an image. */
export interface RouteImageSpec {
  path: Coordinates[];
  markers: PortMarker[];
  scheme: ColorScheme;
}

function drawGeography(projection: GeoProjection, path: Coordinates[], palette: Palette): string {
  const toPathData = geoPath(projection).digits(2);
  const pathData = toPathData({ type: 'LineString', coordinates: path.map(toPosition) });
  return `
    <rect width="100%" height="100%" fill="${palette.sea}"/>
    <path d="${toPathData(geoGraticule().step([15, 15])())}" stroke="${palette.graticule}" stroke-width="0.5"/>
    <path d="${toPathData(getLand())}" fill="${palette.land}" stroke="${palette.coast}" stroke-width="0.4"/>
    <path d="${pathData}" stroke="${palette.path}" stroke-width="5" opacity="0.15"/>
    <path d="${pathData}" stroke="${palette.path}" stroke-width="1.5"/>`;
}

function drawPorts(ports: Point[], labels: PlacedLabel[], palette: Palette): string {
  const leaders = labels.map(({ leader }) => `<polyline points="${leader.join(' ')}"/>`);
  const circles = ports.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="2.4"/>`);
  const texts = labels.map(
    ({ center: [x, y], text }) =>
      `<text x="${x}" y="${y + BASELINE_OFFSET}">${escapeXml(text)}</text>`,
  );
  return `
    <g ${LABEL_FONT_ATTRIBUTES} text-anchor="middle">
      <g stroke="${palette.labelHalo}" stroke-width="2.5" opacity="0.85">${texts.join('')}</g>
      <g stroke="${palette.leader}" stroke-width="0.6">${leaders.join('')}</g>
      <g fill="${palette.label}">${texts.join('')}</g>
    </g>
    <g fill="${palette.port}" stroke="${palette.portOutline}" stroke-width="1.3">${circles.join('')}</g>`;
}

function drawMap({ path, markers, scheme }: RouteImageSpec): string {
  const projection = createProjection([...path, ...markers]);
  const labels = markers.flatMap((marker) => {
    const port = projection(toPosition(marker));
    return port ? { port, text: marker.title, width: measureLabelWidth(marker.title) } : [];
  });
  const ports = labels.map(({ port }) => port);
  const placedLabels = placeLabels(labels, samplePath(projection, path));
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${drawGeography(projection, path, PALETTES[scheme])}
      ${drawPorts(ports, placedLabels, PALETTES[scheme])}
    </svg>`;
}

export function renderRouteImage(spec: RouteImageSpec): Promise<Buffer> {
  return rasterizeSvg(drawMap(spec), {
    font: FONT_OPTIONS,
    fitTo: { mode: 'zoom', value: PIXEL_RATIO },
  });
}
