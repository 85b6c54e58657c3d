import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** A labelled switch. The whole row is the touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  accessibilityLabel,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: 140,
      useNativeDriver: true,
    }).start();
  }, [thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel ?? rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.control }]}>
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: colors.onBrand, transform: [{ translateX }] },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round, ...shadows.card },
});
