import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { ListRow } from '../common';

interface LegendRowProps {
  title: string;
  subtitle: string;
  waterColor: string;
  /** The symbol that the row explains. */
  children: ReactNode;
}

export function LegendRow({ waterColor, children, ...text }: LegendRowProps): ReactElement {
  return (
    <ListRow
      {...text}
      leading={
        <View aria-hidden style={[styles.sample, { backgroundColor: waterColor }]}>
          {children}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  sample: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
