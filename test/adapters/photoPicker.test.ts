import { nativeImagePicker } from './support/nativeModules';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { photoPicker } from '../../src/platform/native/photoPicker';

function pickPhoto(response: ImagePickerResponse) {
  nativeImagePicker.launchImageLibrary.mockImplementation(
    (_options, callback) => callback(response),
  );
  return photoPicker.pickPhoto();
}

it('requests one photo of at most 256 px', async () => {
  await pickPhoto({ didCancel: true });

  expect(nativeImagePicker.launchImageLibrary.mock.calls[0][0]).toMatchObject({
    selectionLimit: 1,
    maxWidth: 256,
    maxHeight: 256,
    includeBase64: true,
  });
});

it.each([
  ['image/jpg', 'image/jpeg'],
  ['image/png', 'image/png'],
])('returns an asset of type %s as %s', async (type, mimeType) => {
  expect(await pickPhoto({ assets: [{ type, base64: 'AAEC' }] })).toEqual({
    mimeType,
    contentBase64: 'AAEC',
  });
});

it('resolves to null when the user cancels', async () => {
  expect(await pickPhoto({ didCancel: true })).toBeNull();
});

it('rejects when the library reports an error', async () => {
  await expect(pickPhoto({ errorCode: 'permission' })).rejects.toThrow(
    'errorCode permission',
  );
});
