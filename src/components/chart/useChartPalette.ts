import { useTheme } from '../../contexts/ThemeContext';
import type { MapStyle } from '../../store/slices/mapSlice';
import { CHART_PALETTES, type ChartPalette } from '../../theme/chartColors';

export function useChartPalette(style: MapStyle): ChartPalette {
  return CHART_PALETTES[style][useTheme().isDark ? 'dark' : 'light'];
}
