import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ComponentProps, ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 24, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
