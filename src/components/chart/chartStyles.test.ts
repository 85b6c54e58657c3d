import { DEPTH_BANDS_FT } from '../../../domain/charts/chartFeatures';
import { CHART_PALETTES } from '../../theme/chartColors';
import { getChartLayers, getSurfaceColor } from './chartStyles';

const NO_OVERLAYS = { depth: false, aids: false, hazards: false, weather: false, traffic: false };

describe('getChartLayers', () => {
  describe.each(Object.keys(CHART_PALETTES))('on the %s style', style => {
    it.each([
      ['depth', 'contours'],
      ['depth', 'soundings'],
      ['aids', 'aids'],
      ['hazards', 'hazards'],
      ['traffic', 'traffic'],
    ])('the %s overlay controls the %s layer', (overlay, layer) => {
      const results = [false, true].map(
        isOn => getChartLayers(style, { ...NO_OVERLAYS, [overlay]: isOn }, 14)[layer],
      );

      expect(results).toEqual([false, true]);
    });
  });

  it.each(['satellite', 'road'])('draws nothing over %s imagery without an overlay', style => {
    expect(Object.values(getChartLayers(style, NO_OVERLAYS, 14))).not.toContain(true);
  });

  it('keeps soundings on the nautical chart at coastal zoom', () => {
    expect(getChartLayers('nautical', { ...NO_OVERLAYS, depth: true }, 9).soundings).toBe(true);
  });
});

describe('getSurfaceColor', () => {
  it.each([
    ['ocean', 'light'],
    ['ocean', 'dark'],
    ['nautical', 'light'],
    ['nautical', 'dark'],
  ])('gives unsurveyed water no depth band colour in the %s %s palette', (style, scheme) => {
    const palette = CHART_PALETTES[style][scheme];

    const bandColors = DEPTH_BANDS_FT.map(minDepthFt =>
      getSurfaceColor({ kind: 'depth', minDepthFt }, palette),
    );

    expect(bandColors).not.toContain(getSurfaceColor({ kind: 'unsurveyed' }, palette));
  });
});
