import { isPointInPolygon } from 'geolib';

import { doBoxesOverlap } from '../../domain/charts/box';
import type { Box } from '../../domain/charts/box';
import type { ChartSurface } from '../../domain/charts/chartFeatures';
import type { ChartMarker, ChartScene } from '../../domain/charts/chartScene';
import { projectLatitude, projectLongitude } from '../../domain/charts/mercator';
import { TILE_SIZE } from '../../domain/charts/tileFormat';
import type { Coordinates } from '../../domain/geo/coordinates';

/** Returns the surface of every area that contains `coordinates`. */
export function findSurfaces({ areas }: ChartScene, coordinates: Coordinates): ChartSurface[] {
  return areas
    .filter(
      area =>
        isPointInPolygon(coordinates, area.coordinates) &&
        !area.holes.some(hole => isPointInPolygon(coordinates, hole)),
    )
    .map(({ surface }) => surface);
}

function listScreenBoxes({ coordinate, symbolSize, label }: ChartMarker, zoom: number): Box[] {
  const x = projectLongitude(coordinate.longitude) * TILE_SIZE * 2 ** zoom;
  const y = projectLatitude(coordinate.latitude) * TILE_SIZE * 2 ** zoom;
  const radius = symbolSize / 2;
  const boxes =
    radius > 0
      ? [{ left: x - radius, top: y - radius, right: x + radius, bottom: y + radius }]
      : [];
  if (label) {
    const top = radius > 0 ? y + radius : y - label.height / 2;
    boxes.push({
      left: x - label.width / 2,
      top,
      right: x + label.width / 2,
      bottom: top + label.height,
    });
  }
  return boxes;
}

/** Counts the symbols and labels that overlap another one on the screen. */
export function countOverlaps({ markers }: ChartScene, zoom: number): number {
  const boxes = markers.flatMap(marker => listScreenBoxes(marker, zoom));
  return boxes.filter(box => boxes.some(other => other !== box && doBoxesOverlap(box, other)))
    .length;
}
