import type { AidColor } from '../../domain/charts/chartFeatures';

/** Markers keep their colours in both themes: the outline separates them from any map style. */
export const markerColors = {
  outline: '#FFFFFF',
  darkOutline: '#1E293B',
  ownBoat: '#2563EB',
  stale: '#64748B',
  start: '#059669',
  end: '#1E3A8A',
};

export const AID_COLORS: Record<AidColor, string> = {
  white: '#FFFFFF',
  black: '#111827',
  red: '#E5383B',
  green: '#16A34A',
  blue: '#2563EB',
  yellow: '#FACC15',
  gray: '#94A3B8',
  orange: '#F97316',
};

export interface ChartPalette {
  land: string;
  drying: string;
  /** Water with no charted depth. */
  water: string;
  /** One colour for each of `DEPTH_BANDS_FT`. Null draws all depths as `water`. */
  depthBands: string[] | null;
  coastline: string;
  contour: string;
  structure: string;
  road: string;
  landText: string;
  waterText: string;
  textHalo: string;
  hazard: string;
  hazardFill: string;
  restricted: string;
  restrictedLine: string;
  traffic: string;
  trafficLine: string;
}

// prettier-ignore
const DEPTH_BAND_COLORS = {
  ocean: ['#D9EEFA', '#C6E4F7', '#B2D8F3', '#9CCAEE', '#83B8E6', '#69A4DC', '#629ED9', '#5D99D6', '#5894D3', '#5490D0'],
  oceanDark: ['#1B4168', '#183A5F', '#153356', '#122C4C', '#0F2542', '#0B1D36', '#0A1A31', '#09172C', '#081427', '#071122'],
  nautical: ['#9CCBEB', '#B4D9F2', '#CBE5F7', '#E0F0FB', '#F1F8FD', '#FFFFFF', '#FFFFFF', '#FFFFFF', '#FFFFFF', '#FFFFFF'],
  nauticalDark: ['#1D4670', '#193B60', '#14304F', '#10243C', '#0B1828', '#070D17', '#070D17', '#070D17', '#070D17', '#070D17'],
  satellite: ['#A5F3FC', '#7DDFF7', '#56C5F0', '#38A5E3', '#2582CF', '#1A5FB0', '#154D98', '#113E80', '#0D3068', '#0A2452'],
};

const ocean: ChartPalette = {
  land: '#F3F1EA',
  drying: '#DDEBDD',
  water: '#BBD9EE',
  depthBands: DEPTH_BAND_COLORS.ocean,
  coastline: '#BDB9A8',
  contour: 'rgba(255, 255, 255, 0.32)',
  structure: '#CFCBBC',
  road: '#FFFFFF',
  landText: '#1B2432',
  waterText: '#0B2342',
  textHalo: 'rgba(255, 255, 255, 0.7)',
  hazard: '#1B2432',
  hazardFill: 'rgba(255, 255, 255, 0.7)',
  restricted: '#C2410C',
  restrictedLine: 'rgba(194, 65, 12, 0.6)',
  traffic: '#A21CAF',
  trafficLine: 'rgba(162, 28, 175, 0.65)',
};

const oceanDark: ChartPalette = {
  land: '#232B38',
  drying: '#1F3A44',
  water: '#132A44',
  depthBands: DEPTH_BAND_COLORS.oceanDark,
  coastline: '#64748B',
  contour: 'rgba(125, 180, 235, 0.2)',
  structure: '#46536A',
  road: '#5B6980',
  landText: '#A8B5C8',
  waterText: '#93B8DF',
  textHalo: 'rgba(7, 17, 34, 0.9)',
  hazard: '#CBD5E1',
  hazardFill: 'rgba(7, 17, 34, 0.7)',
  restricted: '#E8965A',
  restrictedLine: 'rgba(232, 150, 90, 0.48)',
  traffic: '#D987E6',
  trafficLine: 'rgba(217, 135, 230, 0.6)',
};

const satellite: ChartPalette = {
  ...oceanDark,
  land: '#3D4A37',
  drying: '#A7C4A0',
  water: '#14313A',
  depthBands: DEPTH_BAND_COLORS.satellite,
  contour: 'rgba(186, 230, 253, 0.45)',
  waterText: '#E0F2FE',
  hazard: '#F8FAFC',
};

export const CHART_PALETTES = {
  ocean: { light: ocean, dark: oceanDark },
  nautical: {
    light: {
      ...ocean,
      land: '#F4E8C1',
      drying: '#BFD3A8',
      water: '#DCE7EE',
      depthBands: DEPTH_BAND_COLORS.nautical,
      coastline: '#6B6650',
      contour: '#9DB9CE',
      structure: '#8A846B',
      landText: '#44403C',
      waterText: '#384D66',
      hazardFill: '#CBE5F7',
    },
    dark: {
      ...oceanDark,
      land: '#38331F',
      drying: '#2A3D2C',
      water: '#141E2B',
      depthBands: DEPTH_BAND_COLORS.nauticalDark,
      coastline: '#8A8060',
      contour: '#33506F',
      structure: '#736B52',
      landText: '#CFC6A5',
    },
  },
  satellite: { light: satellite, dark: satellite },
  road: {
    light: { ...ocean, land: '#F1F3F4', water: '#A5D8F0', contour: 'rgba(30, 90, 150, 0.3)' },
    dark: { ...oceanDark, land: '#2A3140', water: '#101C2E' },
  },
  seamarks: {
    light: {
      ...ocean,
      land: '#EDEFE6',
      drying: '#D3E5D5',
      water: '#BFE0E4',
      depthBands: null,
      coastline: '#93ABA5',
      contour: '#8DBCC4',
    },
    dark: { ...oceanDark, land: '#242E33', water: '#0E2A33', depthBands: null, contour: '#24505C' },
  },
} satisfies Record<string, { light: ChartPalette; dark: ChartPalette }>;
