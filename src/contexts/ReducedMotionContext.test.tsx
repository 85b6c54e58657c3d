import { renderHookAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionProvider, useIsMotionReduced } from './ReducedMotionContext';

it.each([true, false])('returns the system setting %s', async isEnabled => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isEnabled);

  const { result } = await renderHookAsync(useIsMotionReduced, { wrapper: ReducedMotionProvider });

  expect(result.current).toBe(isEnabled);
});
