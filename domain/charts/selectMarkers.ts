import { isPointInBox } from './box';
import type { Box } from './box';
import { MAX_MARKER_COUNT } from './chartScene';
import type { ChartLayers, ChartMarker, ChartVertex } from './chartScene';
import type { TilePoint } from './chartTile';
import { CollisionGrid } from './collisionGrid';
import { getSymbolSize, listLabels } from './markerLayout';
import { unprojectLatitude, unprojectLongitude } from './mercator';
import { TILE_EXTENT } from './tileFormat';
import type { PointLayerName } from './tileFormat';
import type { VisibleTile } from './visibleTiles';

interface MarkerKind {
  kind: PointLayerName;
  layer: keyof ChartLayers;
  maxCount: number;
}

/** Where two markers would overlap, the kind that is listed first stays. */
const PRIMARY_KINDS: MarkerKind[] = [
  { kind: 'aid', layer: 'aids', maxCount: 80 },
  { kind: 'hazard', layer: 'hazards', maxCount: 40 },
];

/** These are placed after the labels of the primary kinds. */
const SECONDARY_KINDS: MarkerKind[] = [
  { kind: 'placeName', layer: 'placeNames', maxCount: 14 },
  { kind: 'laneArrow', layer: 'traffic', maxCount: 8 },
  { kind: 'restrictedAreaSymbol', layer: 'hazards', maxCount: 6 },
  { kind: 'anchorageSymbol', layer: 'traffic', maxCount: 6 },
  { kind: 'sounding', layer: 'soundings', maxCount: MAX_MARKER_COUNT },
];

/** Keeps a label from colliding with its own symbol through rounding. */
const LABEL_GAP = 0.001;

/** Vertical offsets in points, tried in order until a name overlaps nothing. */
const NAME_OFFSETS = [0, 12, -12, 24, -24];

interface Candidate {
  visibleTile: VisibleTile;
  point: TilePoint;
  /** Screen position in points. */
  x: number;
  y: number;
}

interface Layout {
  zoom: number;
  grid: CollisionGrid;
  placements: { candidate: Candidate; marker: ChartMarker }[];
  placedNames: Set<string>;
}

function findCandidates(visibleTiles: VisibleTile[], kind: PointLayerName): Candidate[] {
  const candidates: Candidate[] = [];
  for (const visibleTile of visibleTiles) {
    const { tile, viewBox, scale } = visibleTile;
    for (const point of tile.getPoints(kind)) {
      if (isPointInBox(point.x, point.y, viewBox)) {
        const x = (point.x - viewBox.left) * scale;
        const y = (point.y - viewBox.top) * scale;
        candidates.push({ visibleTile, point, x, y });
      }
    }
  }
  return candidates.sort((a, b) => a.point.rank - b.point.rank);
}

function centerBox(x: number, y: number, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function locateCandidate({ visibleTile, point }: Candidate, offsetY: number): ChartVertex {
  const { zoom, x, y } = visibleTile.tile.address;
  const pointY = point.y + offsetY / visibleTile.scale;
  return {
    latitude: unprojectLatitude((y + pointY / TILE_EXTENT) / 2 ** zoom),
    longitude: unprojectLongitude((x + point.x / TILE_EXTENT) / 2 ** zoom),
  };
}

/** Places a symbol, or the text of a feature that has none. Returns false on an overlap. */
function placeMarker(
  { zoom, grid, placements }: Layout,
  candidate: Candidate,
  offsetY: number,
): boolean {
  const { visibleTile, point, x, y } = candidate;
  const feature = point.decode();
  const symbolSize = getSymbolSize(feature.kind, zoom);
  const label = symbolSize === 0 ? listLabels(feature, zoom)[0] : null;
  const box = centerBox(x, y + offsetY, label?.width ?? symbolSize, label?.height ?? symbolSize);
  if (!grid.reserveBox(box)) {
    return false;
  }
  const id = `${visibleTile.tile.id}/${point.key}`;
  const coordinate = locateCandidate(candidate, offsetY);
  placements.push({ candidate, marker: { id, coordinate, feature, symbolSize, label } });
  return true;
}

function placeCandidate(layout: Layout, candidate: Candidate): void {
  const feature = candidate.point.decode();
  if (feature.kind !== 'placeName') {
    placeMarker(layout, candidate, 0);
  } else if (
    !layout.placedNames.has(feature.name) &&
    NAME_OFFSETS.some(offsetY => placeMarker(layout, candidate, offsetY))
  ) {
    layout.placedNames.add(feature.name);
  }
}

function placeKinds(layout: Layout, visibleTiles: VisibleTile[], kinds: MarkerKind[]): void {
  for (const { kind, maxCount } of kinds) {
    const maxTotal = Math.min(layout.placements.length + maxCount, MAX_MARKER_COUNT);
    for (const candidate of findCandidates(visibleTiles, kind)) {
      if (layout.placements.length < maxTotal) {
        placeCandidate(layout, candidate);
      }
    }
  }
}

function placeSymbolLabels({ zoom, grid, placements }: Layout): void {
  for (const { candidate, marker } of placements) {
    for (const label of listLabels(marker.feature, zoom)) {
      const y = candidate.y + (marker.symbolSize + label.height) / 2 + LABEL_GAP;
      if (grid.reserveBox(centerBox(candidate.x, y, label.width, label.height))) {
        marker.label = label;
        break;
      }
    }
  }
}

/** Returns markers whose symbols and labels do not overlap on a north-up map at `zoom`. */
export function selectMarkers(
  visibleTiles: VisibleTile[],
  layers: ChartLayers,
  zoom: number,
): ChartMarker[] {
  const layout: Layout = {
    zoom,
    grid: new CollisionGrid(),
    placements: [],
    placedNames: new Set(),
  };
  const isOn = ({ layer }: MarkerKind): boolean => layers[layer];
  placeKinds(layout, visibleTiles, PRIMARY_KINDS.filter(isOn));
  placeSymbolLabels(layout);
  placeKinds(layout, visibleTiles, SECONDARY_KINDS.filter(isOn));
  return layout.placements.map(({ marker }) => marker);
}
