import { Share } from 'react-native';
import { shareSheet } from '../../src/platform/native/shareSheet';

it('shares the text as a message', async () => {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Mia is at School');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Mia is at School' });
});
