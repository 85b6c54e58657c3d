import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';

interface LogoProps {
  size: number;
}

/** The stern light above two waves, for the brand colour as background. */
export function Logo({ size }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80">
      <G fill={colors.onBrand}>
        <Circle cx={40} cy={24} r={23} opacity={0.12} />
        <Circle cx={40} cy={24} r={15} opacity={0.24} />
        <Circle cx={40} cy={24} r={8.5} />
      </G>
      <G fill="none" strokeWidth={4} strokeLinecap="round">
        <Path d="M16 58q6-6 12 0t12 0t12 0t12 0" stroke={colors.onBrandSecondary} />
        <Path d="M4 71q6 6 12 0t12 0t12 0t12 0t12 0t12 0" stroke={colors.brandAccent} />
      </G>
    </Svg>
  );
}
