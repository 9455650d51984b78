import type { PhotoPicker, PickedPhoto } from '../../../src/platform/adapters';

const MAX_PHOTO_SIDE_PX = 512;
const JPEG_QUALITY = 0.8;

function selectImageFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function downscalePhoto(file: File): Promise<PickedPhoto> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  const mimeType = 'image/jpeg';
  const [, contentBase64] = canvas.toDataURL(mimeType, JPEG_QUALITY).split(',');
  return { mimeType, contentBase64 };
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await selectImageFile();
    return file ? downscalePhoto(file) : null;
  },
};
