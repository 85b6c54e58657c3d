import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';
import { Icon } from './Icon';

interface BoatPhotoProps {
  url: string | null;
  boatName: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when there is no photo or it cannot be loaded. */
export function BoatPhoto({ url, boatName, style }: BoatPhotoProps): ReactElement | null {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) {
    return null;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {/* Shows until the photo has loaded over it. */}
      <Icon name="sailing" size={32} color="textPlaceholder" />
      <Image
        accessible
        accessibilityLabel={`Photo of ${boatName ?? 'the boat'}`}
        source={{ uri: url }}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 132,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
