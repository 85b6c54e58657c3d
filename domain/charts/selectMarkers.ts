import { isPointInBox } from './box';
import type { Box } from './box';
import { MAX_MARKER_COUNT } from './chartScene';
import type { ChartLabel, ChartLayers, ChartMarker } from './chartScene';
import type { ChartTile, TilePoint } from './chartTile';
import { CollisionGrid } from './collisionGrid';
import { createLabel, getSymbolSize } from './markerLayout';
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

/** These also give way to the labels of the primary kinds. */
const SECONDARY_KINDS: MarkerKind[] = [
  { kind: 'placeName', layer: 'placeNames', maxCount: 14 },
  { kind: 'laneArrow', layer: 'traffic', maxCount: 8 },
  { kind: 'restrictedAreaSymbol', layer: 'hazards', maxCount: 6 },
  { kind: 'anchorageSymbol', layer: 'traffic', maxCount: 6 },
  { kind: 'sounding', layer: 'soundings', maxCount: MAX_MARKER_COUNT },
];

/** Keeps a label from colliding with its own symbol through rounding. */
const LABEL_GAP = 0.001;

interface Candidate {
  tile: ChartTile;
  point: TilePoint;
  /** Screen position in points. */
  x: number;
  y: number;
}

function findCandidates(visibleTiles: VisibleTile[], kind: PointLayerName): Candidate[] {
  const candidates: Candidate[] = [];
  for (const { tile, viewBox, scale } of visibleTiles) {
    for (const point of tile.getPoints(kind)) {
      if (isPointInBox(point.x, point.y, viewBox)) {
        const x = (point.x - viewBox.left) * scale;
        const y = (point.y - viewBox.top) * scale;
        candidates.push({ tile, point, x, y });
      }
    }
  }
  return candidates.sort((a, b) => a.point.rank - b.point.rank);
}

function centerBox(x: number, y: number, width: number, height: number): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function createMarker(
  { tile, point }: Candidate,
  symbolSize: number,
  label: ChartLabel | null,
): ChartMarker {
  const { zoom, x, y } = tile.address;
  const tileCount = 2 ** zoom;
  return {
    id: `${tile.id}/${point.key}`,
    coordinate: {
      latitude: unprojectLatitude((y + point.y / TILE_EXTENT) / tileCount),
      longitude: unprojectLongitude((x + point.x / TILE_EXTENT) / tileCount),
    },
    feature: point.decode(),
    symbolSize,
    label,
  };
}

/** Returns markers whose symbols and labels do not overlap on a north-up map at `zoom`. */
export function selectMarkers(
  visibleTiles: VisibleTile[],
  layers: ChartLayers,
  zoom: number,
): ChartMarker[] {
  const grid = new CollisionGrid();
  const placements: { candidate: Candidate; marker: ChartMarker }[] = [];
  const placedNames = new Set<string>();

  function placeMarker(candidate: Candidate): void {
    const feature = candidate.point.decode();
    if (feature.kind === 'placeName' && placedNames.has(feature.name)) {
      return;
    }
    const size = getSymbolSize(feature.kind, zoom);
    const label = size === 0 ? createLabel(feature, zoom) : null;
    const box = centerBox(candidate.x, candidate.y, label?.width ?? size, label?.height ?? size);
    if (grid.reserveBox(box)) {
      placements.push({ candidate, marker: createMarker(candidate, size, label) });
      if (feature.kind === 'placeName') {
        placedNames.add(feature.name);
      }
    }
  }

  function placeKind({ kind, layer, maxCount }: MarkerKind): void {
    const maxTotal = Math.min(placements.length + maxCount, MAX_MARKER_COUNT);
    for (const candidate of layers[layer] ? findCandidates(visibleTiles, kind) : []) {
      if (placements.length < maxTotal) {
        placeMarker(candidate);
      }
    }
  }

  function placeSymbolLabels(): void {
    for (const { candidate, marker } of placements) {
      const label = createLabel(marker.feature, zoom);
      if (label) {
        const y = candidate.y + (marker.symbolSize + label.height) / 2 + LABEL_GAP;
        const isFree = grid.reserveBox(centerBox(candidate.x, y, label.width, label.height));
        marker.label = isFree ? label : null;
      }
    }
  }

  PRIMARY_KINDS.forEach(placeKind);
  placeSymbolLabels();
  SECONDARY_KINDS.forEach(placeKind);
  return placements.map(({ marker }) => marker);
}
