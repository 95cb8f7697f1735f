import type { Coordinates } from '@fairlead/domain/common/coordinates';
import type { PortMarker } from '@fairlead/domain/routes/rotation';
import { geoPath, type GeoProjection } from 'd3-geo';
import { getLandPathData, toPosition, WORLD_UNITS_PER_DEGREE, worldProjection } from '../geography';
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

/** `projection` differs from `worldProjection` in scale, translation and central longitude only. */
function drawLand(projection: GeoProjection, palette: Palette): string {
  const scale = projection.scale() / worldProjection.scale();
  const [rotation] = projection.rotate();
  // The outer copies continue the map across longitude 180.
  const copies = [-360, 0, 360].map(
    (offset) => `<use href="#land" x="${(rotation + offset) * WORLD_UNITS_PER_DEGREE}"/>`,
  );
  // Anti-aliased coastlines would make the PNG about twice as large.
  return `
    <defs><path id="land" d="${getLandPathData()}" shape-rendering="crispEdges"/></defs>
    <g fill="${palette.land}" transform="translate(${projection.translate().join()}) scale(${scale})">
      ${copies.join('')}
    </g>`;
}

function drawPath(projection: GeoProjection, path: Coordinates[], palette: Palette): string {
  const pathData = geoPath(projection)({ type: 'LineString', coordinates: path.map(toPosition) });
  return `<path d="${pathData}" stroke="${palette.path}" stroke-width="1.5"/>`;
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

async function drawMap({ path, markers, scheme }: RouteImageSpec): Promise<string> {
  const palette = PALETTES[scheme];
  const projection = createProjection([...path, ...markers]);
  const labels = markers.flatMap((marker) => {
    const port = projection(toPosition(marker));
    return port ? { port, text: marker.title, width: measureLabelWidth(marker.title) } : [];
  });
  const ports = labels.map(({ port }) => port);
  const placedLabels = await placeLabels(labels, samplePath(projection, path));
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">
      <rect width="100%" height="100%" fill="${palette.sea}"/>
      ${drawLand(projection, palette)}
      ${drawPath(projection, path, palette)}
      ${drawPorts(ports, placedLabels, palette)}
    </svg>`;
}

export async function renderRouteImage(spec: RouteImageSpec): Promise<Buffer> {
  return rasterizeSvg(await drawMap(spec), {
    font: FONT_OPTIONS,
    fitTo: { mode: 'zoom', value: PIXEL_RATIO },
  });
}
