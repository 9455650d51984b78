import { createNativeSound } from './support/nativeSound';
import { createVoicePlayer } from '../../src/platform/native/voicePlayer';

const CLIP_URL = 'https://pipit.test/getVoiceClip?token=1';

async function startPlayback(
  player = createVoicePlayer(),
  nativeSound = createNativeSound(),
) {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  await player.startPlayback(CLIP_URL, listener);
  return { player, nativeSound, listener };
}

it('plays the URL', async () => {
  const { nativeSound } = await startPlayback();

  expect(nativeSound.startPlayer).toHaveBeenCalledWith(CLIP_URL);
});

it('reports the position', async () => {
  const { nativeSound, listener } = await startPlayback();
  const [emitProgress] = nativeSound.addPlayBackListener.mock.lastCall;

  emitProgress({ currentPosition: 1500, duration: 6000 });

  expect(listener.onProgress).toHaveBeenCalledWith(1500);
});

it('reports the end', async () => {
  const { nativeSound, listener } = await startPlayback();
  const [emitEnd] = nativeSound.addPlaybackEndListener.mock.lastCall;

  emitEnd({ currentPosition: 6000, duration: 6000 });

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

it('stops the current clip when another starts', async () => {
  const { player, nativeSound } = await startPlayback();

  await startPlayback(player);

  expect(nativeSound.stopPlayer).toHaveBeenCalledTimes(1);
});

it('rejects when the clip cannot be loaded', async () => {
  const nativeSound = createNativeSound();
  nativeSound.startPlayer.mockRejectedValue(new Error('MediaPlayer error'));

  await expect(startPlayback(createVoicePlayer(), nativeSound)).rejects.toThrow(
    'MediaPlayer error',
  );
});

it('stops a clip again when its download finishes after stopPlayback', async () => {
  const player = createVoicePlayer();
  const nativeSound = createNativeSound();
  nativeSound.startPlayer.mockImplementation(() => player.stopPlayback());

  await startPlayback(player, nativeSound);

  expect(nativeSound.stopPlayer).toHaveBeenCalledTimes(2);
});

it('does not reject when stopPlayback aborts the download', async () => {
  const player = createVoicePlayer();
  const nativeSound = createNativeSound();
  nativeSound.startPlayer.mockImplementation(async () => {
    await player.stopPlayback();
    throw new Error('Player start was superseded');
  });

  await expect(startPlayback(player, nativeSound)).resolves.toBeDefined();
});
