import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPickerService } from '../photoPicker';

/** The system picker runs outside the app, so it needs no photo library permission. */
export const nativePhotoPicker: PhotoPickerService = {
  async pickPhoto(maxSidePx) {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      quality: 0.8,
      includeBase64: true,
      // Converts HEIC to JPEG. A PNG stays a PNG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const base64 = assets?.[0]?.base64;
    if (base64 === undefined) {
      throw new Error(`launchImageLibrary returned no image: ${errorCode}, ${errorMessage}`);
    }
    return base64;
  },
};
