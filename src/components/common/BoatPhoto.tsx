import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, type ImageStyle, type StyleProp } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii } from '../../theme';

interface BoatPhotoProps {
  url: string | null;
  boatName: string | null;
  style?: StyleProp<ImageStyle>;
}

/** Renders nothing when there is no photo or it cannot be loaded. */
export function BoatPhoto({ url, boatName, style }: BoatPhotoProps): ReactElement | null {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) {
    return null;
  }
  return (
    <Image
      accessible
      accessibilityLabel={`Photo of ${boatName ?? 'the boat'}`}
      source={{ uri: url }}
      onError={() => setFailedUrl(url)}
      style={[styles.photo, { backgroundColor: colors.surfaceMuted }, style]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { height: 132, borderRadius: radii.control },
});
