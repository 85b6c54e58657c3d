import { BUOY, WRECK } from '../../../tests/support/chartScene';
import { formatFeatureName, listFeatureFacts } from './featureText';

describe('formatFeatureName', () => {
  it('describes an unnamed aid by its colours and shape', () => {
    const aid = { ...BUOY, name: null, shape: 'pillar', colors: ['red', 'green', 'red'] };

    expect(formatFeatureName(aid)).toBe('Red-green-red pillar buoy');
  });
});

describe('listFeatureFacts', () => {
  it('omits what the chart does not give for an aid', () => {
    expect(listFeatureFacts({ ...BUOY, light: null })).toEqual([{ label: 'Marked', value: '3' }]);
  });

  it.each([
    [null, 'Unknown. Keep clear.'],
    [0, '0 ft at low water'],
    [-3, 'Dries 3 ft at low water'],
  ])('describes a hazard with depthFt %p as "%s"', (depthFt, expected) => {
    expect(listFeatureFacts({ ...WRECK, depthFt })).toEqual([{ label: 'Depth', value: expected }]);
  });
});
