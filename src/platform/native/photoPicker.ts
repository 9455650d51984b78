import { MAX_MEDIA_BASE64_LENGTH } from '@pipit/domain/limits';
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
    // The library returns the original of an image that it cannot downscale.
    if (base64.length > MAX_MEDIA_BASE64_LENGTH) {
      throw new Error(
        `base64 length must be at most ${MAX_MEDIA_BASE64_LENGTH}, received ${base64.length}`,
      );
    }
    return {
      mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
      contentBase64: base64,
    };
  },
};
