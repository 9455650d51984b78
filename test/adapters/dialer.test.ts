import { Linking } from 'react-native';
import { dialer } from '../../src/platform/native/dialer';

it('opens a tel URL', async () => {
  await dialer.dialNumber('+15415550117');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15415550117');
});

it('rejects when no app handles tel URLs', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(dialer.dialNumber('+15415550117')).rejects.toThrow(
    'Unable to open URL',
  );
});
