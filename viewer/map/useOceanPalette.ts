import { useTheme } from '../../src/contexts/ThemeContext';
import { CHART_PALETTES, type ChartPalette } from '../../src/theme/chartColors';

export function useOceanPalette(): ChartPalette {
  return CHART_PALETTES.ocean[useTheme().isDark ? 'dark' : 'light'];
}
