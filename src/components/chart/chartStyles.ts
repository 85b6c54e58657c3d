import { DEPTH_BANDS_FT, type ChartSurface } from '../../../domain/charts/chartFeatures';
import type { ChartLayers } from '../../../domain/charts/chartScene';
import type { MapOverlay, MapStyle } from '../../store/slices/mapSlice';
import type { ChartPalette } from '../../theme/chartColors';

/** Below this zoom, only the nautical chart shows soundings. */
const MIN_SOUNDING_ZOOM = 13;

/** True when Google's imagery is the base, and the chart contributes only its overlays. */
export function isImageryStyle(style: MapStyle): boolean {
  return style === 'satellite' || style === 'road';
}

export function getChartLayers(
  style: MapStyle,
  overlays: Record<MapOverlay, boolean>,
  zoom: number,
): ChartLayers {
  const isChartBase = !isImageryStyle(style);
  return {
    land: isChartBase,
    structures: isChartBase,
    placeNames: isChartBase,
    depthAreas: isChartBase || overlays.depth,
    contours: overlays.depth,
    soundings: overlays.depth && (style === 'nautical' || zoom >= MIN_SOUNDING_ZOOM),
    aids: overlays.aids,
    hazards: overlays.hazards,
    traffic: overlays.traffic,
  };
}

export function getSurfaceColor(surface: ChartSurface, palette: ChartPalette): string {
  switch (surface.kind) {
    case 'land':
      return palette.land;
    case 'drying':
      return palette.drying;
    case 'unsurveyed':
      return palette.water;
    case 'depth':
      return palette.depthBands?.[DEPTH_BANDS_FT.indexOf(surface.minDepthFt)] ?? palette.water;
  }
}
