import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../adapters';

const MAX_PHOTO_SIDE_PX = 256;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { didCancel, errorCode, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_SIDE_PX,
      maxHeight: MAX_PHOTO_SIDE_PX,
      quality: 0.8,
      includeBase64: true,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const { type, base64 } = assets?.[0] ?? {};
    if (!type || !base64) {
      throw new Error(
        `launchImageLibrary returned no image, errorCode ${errorCode}`,
      );
    }
    return {
      mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
      contentBase64: base64,
    };
  },
};
